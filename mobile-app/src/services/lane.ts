export type Lane = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. One that fails does not stop those behind it. */
export function createLane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
