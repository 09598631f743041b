import type { ShelfMapping } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import { RequestError, requireFound } from '../../core/errors';
import type { Viewer } from '../../core/session';
import {
  findImport,
  insertImport,
  markConfirmed,
  type StoredImport,
} from '../../domains/shelves/imports/queries';
import { enqueueImport, resumeStalledImports } from './jobs';

/** `readFile` is called only if the account may upload. */
export async function createImport(
  { database, rateLimiter }: ServerContext,
  viewer: Viewer,
  encoding: string,
  readFile: () => Promise<Buffer>,
): Promise<StoredImport> {
  await rateLimiter.consume(database, 'shelfFiles', viewer.id);
  const file = await readFile();
  return database.runTransaction(async transaction => {
    const shelfImport = await insertImport(transaction, { userId: viewer.id, file, encoding });
    await enqueueImport(transaction, shelfImport.id);
    return shelfImport;
  });
}

export async function getImport(
  { database }: ServerContext,
  viewer: Viewer,
  id: string,
): Promise<StoredImport> {
  const shelfImport = requireFound(await findImport(database, { id, userId: viewer.id }));
  if (shelfImport.isStalled) await resumeStalledImports(database);
  return shelfImport;
}

export function confirmImport(
  { database }: ServerContext,
  viewer: Viewer,
  id: string,
  mapping: ShelfMapping = [],
): Promise<StoredImport> {
  const key = { id, userId: viewer.id };
  return database.runTransaction(async transaction => {
    if (await markConfirmed(transaction, { ...key, mapping: JSON.stringify(mapping) }))
      await enqueueImport(transaction, id);
    const shelfImport = requireFound(await findImport(transaction, key));
    if (shelfImport.status !== 'running' && shelfImport.status !== 'completed')
      throw new RequestError('import_not_ready');
    return shelfImport;
  });
}
