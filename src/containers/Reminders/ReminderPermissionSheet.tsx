import type { ReactNode } from 'react';

// SKELETON
export function ReminderPermissionSheet(_props: {
  isRequested: boolean;
  onClose: () => void;
}): ReactNode {
  return null;
}
