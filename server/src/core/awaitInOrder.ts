/**
 * Like `Promise.all`, but rejects with the error of the lowest index. Checks that share a round trip
 * then fail as if each had waited for the previous one.
 */
export async function awaitInOrder<Promises extends readonly Promise<unknown>[] | []>(
  promises: Promises,
): Promise<{ -readonly [Index in keyof Promises]: Awaited<Promises[Index]> }> {
  for (const result of await Promise.allSettled<unknown>(promises))
    if (result.status === 'rejected') throw result.reason;
  return Promise.all(promises);
}
