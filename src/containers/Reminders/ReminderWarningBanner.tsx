import type { ReactNode } from 'react';

// SKELETON
export function ReminderWarningBanner(): ReactNode {
  return null;
}
