import type { ReactNode } from 'react';

// SKELETON
export function SyncStatusBanner(): ReactNode {
  return null;
}
