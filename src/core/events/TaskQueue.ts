/** Runs asynchronous tasks one at a time, in submission order. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejection reaches the caller and does not stop later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
