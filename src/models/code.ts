import type { LiveRevision } from './revision';

export interface Code extends LiveRevision<'code'> {
  placeId: string;
  label: string;
  value: string;
  expiresAt: string | null;
  sortIndex: number;
}

/** A code without its value, safe to hold in React state. */
export type CodeSummary = Pick<Code, 'id' | 'label' | 'expiresAt'>;
