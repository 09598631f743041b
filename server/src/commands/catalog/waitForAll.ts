/** Like `Promise.all`, but rejects only after every task has settled, so that none outlives a lock. */
export async function waitForAll<Tasks extends unknown[] | []>(
  tasks: Tasks,
): Promise<{ -readonly [Index in keyof Tasks]: Awaited<Tasks[Index]> }> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
