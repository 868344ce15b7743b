import type { ReactNode } from 'react';

// SKELETON
export default function PassesScreen(): ReactNode {
  return null;
}
