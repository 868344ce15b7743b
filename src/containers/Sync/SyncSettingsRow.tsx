import type { ReactNode } from 'react';

// SKELETON
export function SyncSettingsRow(): ReactNode {
  return null;
}
