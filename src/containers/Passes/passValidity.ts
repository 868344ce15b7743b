/** A duration that starts when the pass is created, or a fixed end. */
export type PassValidity =
  | { durationMs: number; expiresAt: null }
  | { durationMs: null; expiresAt: string };

export function computeExpiryTime(validity: PassValidity, now: number): number {
  return validity.expiresAt === null
    ? now + validity.durationMs
    : Date.parse(validity.expiresAt);
}
