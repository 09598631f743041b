/** Runs the tasks of one key one at a time, in the order of the calls. */
export type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

export function createKeyedQueue(): KeyedQueue {
  const tails = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = tails.get(key)?.then(task) ?? task();
    const tail: Promise<unknown> = Promise.allSettled([result]).then(
      () => tails.get(key) === tail && tails.delete(key),
    );
    tails.set(key, tail);
    return result;
  };
}
