import type { ReactNode } from 'react';

import type { PhoneProps } from '../PhoneProps';

// SKELETON
export function CompanionSection(_props: PhoneProps): ReactNode {
  return null;
}
