/** Resolves with null when `promise` has not settled after `timeoutMs`. The work is not cancelled. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
