/** Runs promises and zero-delay timers while no screen is mounted. It takes 1 ms. */
export async function runPendingTasks() {
  await jest.advanceTimersByTimeAsync(1);
}
