/** Runs the tasks of one key one at a time, in the order of the calls. */
export interface KeyedQueue {
  <Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves once every task has settled, including those that are queued meanwhile. */
  drain(): Promise<void>;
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
  async function drain(): Promise<void> {
    while (tails.size > 0) await Promise.all(tails.values());
  }
  return Object.assign(runInOrder, { drain });
}
