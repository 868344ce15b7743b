import type { ReactNode } from 'react';

// SKELETON
export function BackupSuggestionBanner(): ReactNode {
  return null;
}
