import type { PropsWithChildren, ReactNode } from 'react';

import { SECOND_MS } from '../../../constants/durations';
import { isExpired } from '../../../core/places/expiry';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

interface ExpiryBoundaryProps {
  expiresAt: string;
  fallback: ReactNode;
}

/** Renders `fallback` from `expiresAt` on. A tick re-renders no child. */
export function ExpiryBoundary({
  expiresAt,
  fallback,
  children,
}: PropsWithChildren<ExpiryBoundaryProps>): ReactNode {
  const now = useCurrentTime(SECOND_MS);
  return isExpired({ expiresAt }, now) ? fallback : children;
}
