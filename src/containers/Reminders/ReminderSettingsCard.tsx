import type { ReactNode } from 'react';

// SKELETON
export function ReminderSettingsCard(): ReactNode {
  return null;
}
