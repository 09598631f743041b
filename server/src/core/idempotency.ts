import { isUniqueViolation } from './database';
import { RequestError } from './errors';

interface IdempotentWrite<Item> {
  /** One transaction that stores the item with its key, under a unique constraint. */
  write: () => Promise<Item>;
  /** Finds the item that this account stored with the key, whatever its state is now. */
  findExisting: () => Promise<Item | undefined>;
}

/**
 * Runs a write at most once for each idempotency key. A repeat, a concurrent one too, rolls back on
 * the unique constraint or on a rule that changed since, and then returns the stored item. A first
 * attempt therefore needs no lookup, and a refusal stores no key.
 */
export async function runIdempotentWrite<Item>({
  write,
  findExisting,
}: IdempotentWrite<Item>): Promise<Item> {
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof RequestError) && !isUniqueViolation(error)) throw error;
    const existingItem = await findExisting();
    if (existingItem === undefined) throw error;
    return existingItem;
  }
}
