import type { ReactNode } from 'react';

// SKELETON
export default function KeyLossRestoreScreen(_props: {
  onClose: () => void;
}): ReactNode {
  return null;
}
