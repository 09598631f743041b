/** Runs the tasks of one key one at a time, in the order of the calls. */
export interface KeyedQueue {
  <Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves once the tasks queued so far have settled. */
  drain(): Promise<unknown>;
}

export function createKeyedQueue(): KeyedQueue {
  const tails = new Map<string, Promise<unknown>>();
  function runInOrder<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = tails.get(key)?.then(task) ?? task();
    const tail: Promise<unknown> = Promise.allSettled([result]).then(
      () => tails.get(key) === tail && tails.delete(key),
    );
    tails.set(key, tail);
    return result;
  }
  return Object.assign(runInOrder, { drain: () => Promise.all(tails.values()) });
}
