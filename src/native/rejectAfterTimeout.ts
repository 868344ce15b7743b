/** Settles like `promise`, or rejects once `timeoutMs` has elapsed. */
export function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Native call timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
