import type { ReactNode } from 'react';

// SKELETON
export function BackupSettingsRow(): ReactNode {
  return null;
}
