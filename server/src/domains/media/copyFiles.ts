import { sql } from 'kysely';
import type { PhotoStorage } from '../../adapters/photoStorage';
import type { Executor } from '../../core/database';
import { OperatorError } from '../../core/errors';
import { db, defineQuery, defineRowQuery, type Params } from '../../core/query';
import { listFileKeys, MAX_UPLOAD_SECONDS } from './files';

// The files of one batch are copied concurrently.
const BATCH_SIZE = 16;

const selectMediaBatch = defineQuery(({ afterId }: Params<{ afterId: string }>) =>
  db.selectFrom('media').select('id').where('id', '>', afterId).orderBy('id').limit(BATCH_SIZE),
);

// An upload takes its id before it inserts its row, so rows can still appear above this id.
const selectSettledId = defineRowQuery(
  () => sql<{ id: string }>`
    select create_time_ordered_id(now() - make_interval(secs => ${MAX_UPLOAD_SECONDS})) as id`,
);

interface CopyOptions {
  source: PhotoStorage;
  target: PhotoStorage;
  /** An earlier run's `nextAfterId`. Without it, every photo is read. */
  afterId?: string;
  onMissingFile(this: void, key: string): void;
}

type CopySummary = Record<'copiedCount' | 'presentCount' | 'missingCount', number>;

async function copyFile(
  key: string,
  { source, target, onMissingFile }: CopyOptions,
): Promise<keyof CopySummary> {
  const [bytes, targetBytes] = await Promise.all([
    source.readFile(key).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    }),
    // Without the permission to list, S3 answers 403 for an absent object.
    target.readFile(key).catch(() => undefined),
  ]);
  if (targetBytes && (!bytes || Buffer.compare(bytes, targetBytes) === 0)) return 'presentCount';
  if (!bytes) {
    onMissingFile(key);
    return 'missingCount';
  }
  await target.writeFile(key, bytes);
  if (Buffer.compare(bytes, await target.readFile(key)) !== 0)
    throw new Error('The stored object differs from the file');
  return 'copiedCount';
}

/** Copies and verifies the files of photos. It deletes nothing, and can run again. */
export async function copyPhotoFiles(
  executor: Executor,
  options: CopyOptions,
): Promise<CopySummary & { nextAfterId: string }> {
  const { id: nextAfterId } = await selectSettledId(executor);
  const summary = { copiedCount: 0, presentCount: 0, missingCount: 0, nextAfterId };
  let afterId: string | undefined = options.afterId ?? '0';
  while (afterId) {
    const rows: { id: string }[] = await selectMediaBatch(executor, { afterId });
    const outcomes = await Promise.all(
      rows
        .flatMap(row => listFileKeys(row.id))
        .map(key =>
          copyFile(key, options).catch((error: Error) => {
            const { message } = error.cause instanceof Error ? error.cause : error;
            throw new OperatorError(`Cannot copy ${key}: ${message}`);
          }),
        ),
    );
    for (const outcome of outcomes) summary[outcome] += 1;
    afterId = rows.at(-1)?.id;
  }
  return summary;
}
