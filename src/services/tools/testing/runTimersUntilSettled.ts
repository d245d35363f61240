/** Advances Jest's fake timers until `operation` settles. */
export async function runTimersUntilSettled<Result>(operation: Promise<Result>): Promise<Result> {
  let isSettled = false;
  void Promise.allSettled([operation]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(100);
  return operation;
}
