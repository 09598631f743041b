import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { Subscribable } from '../subscribable';
import type { CacheUpdate } from './cacheUpdate';

/**
 * The updates of writes that the server has not confirmed. Hooks apply them over cached data
 * without changing it, so removing an update is its rollback.
 */
export class OptimisticUpdates extends Subscribable {
  private readonly updatesBySource = new Map<object, CacheUpdate[]>();

  /** Replaces the updates of `source`, which is the outbox or one mutation. */
  setUpdates(source: object, updates: CacheUpdate[]): void {
    if (updates.length > 0) this.updatesBySource.set(source, updates);
    else this.updatesBySource.delete(source);
    this.notifyListeners();
  }

  getUpdates(queryKey: QueryKey): CacheUpdate[] {
    return [...this.updatesBySource.values()]
      .flat()
      .filter(update => partialMatchKey(queryKey, update.queryKey));
  }

  /** Returns a getter of one query's updates. Its result changes only when those updates do. */
  createSelector(queryKey: QueryKey): () => CacheUpdate[] {
    let snapshot: CacheUpdate[] = [];
    return () => {
      const updates = this.getUpdates(queryKey);
      const isUnchanged =
        updates.length === snapshot.length &&
        updates.every((update, index) => update === snapshot[index]);
      if (!isUnchanged) snapshot = updates;
      return snapshot;
    };
  }
}
