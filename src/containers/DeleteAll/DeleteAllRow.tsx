import type { ReactNode } from 'react';

// SKELETON
export function DeleteAllRow(): ReactNode {
  return null;
}
