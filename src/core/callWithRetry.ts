/** Calls an idempotent `operation`, and calls it once more if it rejects. */
export function callWithRetry<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  return operation().catch(() => operation());
}
