import type { Executor } from '../../core/database';
import type { Job } from '../../core/jobs';
import { ABSORB_BOOKS_JOB_NAME } from '../../domains/books/catalogSession';
import { lockEditions } from '../../domains/books/lookup';
import { listClosestEditions, matchBooks, type CatalogMatch } from '../../domains/books/matching';
import { selectUnlistedBooks, type UnlistedBook } from '../../domains/books/unlistedBooks';
import { mergeEditions, runCuration } from './mergeBooks';

async function findAbsorbingEdition(
  executor: Executor,
  match: UnlistedBook & CatalogMatch,
): Promise<string | undefined> {
  if (match.editionId) return match.editionId;
  if (!match.workId || match.isSuggested) return undefined;
  // A reader's two entries for one work stay two entries.
  const [editions] = await listClosestEditions(executor, [match]);
  return editions?.find(edition => !edition.isShelved)?.id;
}

/** Merges unlisted books into their matches: all of them, or those like the new book `listedId`. */
export const absorbUnlistedBooksJob: Job<{ listedId?: string }> = {
  name: ABSORB_BOOKS_JOB_NAME,
  async run(context, { listedId }) {
    const { database } = context;
    let afterId: string | undefined = '0';
    while (afterId) {
      const books: UnlistedBook[] = await selectUnlistedBooks(database, { afterId, listedId });
      for (const match of await matchBooks(database, books)) {
        const targetId = match.isCopy ? listedId : await findAbsorbingEdition(database, match);
        if (!targetId) continue;
        await runCuration(context, async transaction => {
          const [source] = await lockEditions(transaction, [match.id, targetId]);
          if (!source.isListed) await mergeEditions(context, transaction, source.id, targetId);
        });
      }
      afterId = books.at(-1)?.id;
    }
  },
};
