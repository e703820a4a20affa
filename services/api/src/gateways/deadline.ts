import { SECOND } from '../time';

/** Two outside calls in a row still end inside the 15 seconds that the app waits. */
export const DEADLINE_MS = 6 * SECOND;

/** For libraries that take no abort signal, and whose own timeouts are far longer. */
export function withinDeadline<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, DEADLINE_MS, new Error(`No answer in ${DEADLINE_MS} ms.`));
    void work.then(resolve, reject).finally(() => {
      clearTimeout(timer);
    });
  });
}
