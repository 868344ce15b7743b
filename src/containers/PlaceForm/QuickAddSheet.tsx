import type { ReactNode } from 'react';

import type { SheetProps } from '../../components/Sheet';

// SKELETON
export function QuickAddSheet(_props: SheetProps): ReactNode {
  return null;
}
