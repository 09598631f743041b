import { bookSuggestionRoutes as routes, catalogRoutes, userRoutes } from '@derkenar/contract';
import { afterEach, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { expectExactTotals, suggestBook } from '../../../testing/catalog';
import { createModerator } from '../../../testing/moderation';
import { createTestServer } from '../../../testing/testServer';
import { waitForBlockedQuery } from '../../../testing/waitForBlockedQuery';
import { EMPTY_BOOK, saveUnlistedBooks } from '../../domains/books/unlistedBooks';
import { purgeAccountsJob } from '../accountData/purgeAccount';

const server = await createTestServer();
const moderator = await createModerator(server);
const authors = ['Selin Er'];
afterEach(() => expectExactTotals(server));

async function suggestAsNewReader(title: string) {
  const reader = await server.createReader();
  return { reader, ...(await suggestBook(reader, { title, authors })) };
}

async function listRequests(...titles: string[]) {
  const { items } = await moderator.call(routes.listMissingBooks);
  return items
    .filter(({ book }) => titles.includes(book.title))
    .map(({ book, readerCount }) => [book.id, readerCount]);
}

test('ranks by distinct readers, and shows the oldest copy', async () => {
  const single = await suggestAsNewReader('Tek');
  for (const year of [2001, 2002])
    await suggestBook(single.reader, { title: 'Tek', authors, year });
  const shared = await suggestAsNewReader('Ortak');
  await suggestAsNewReader('Ortak');
  expect(await listRequests('Tek', 'Ortak')).toEqual([
    [shared.bookId, 2],
    [single.bookId, 1],
  ]);
});

test('stops counting a copy that is rejected, merged, purged or listed', async () => {
  const title = 'Azalan';
  const [rejected, merged, purged, listed] = [
    await suggestAsNewReader(title),
    await suggestAsNewReader(title),
    await suggestAsNewReader(title),
    await suggestAsNewReader(title),
  ];
  await moderator.call(routes.decideSuggestion, { params: rejected, body: { isApproved: false } });
  expect(await listRequests(title)).toEqual([[merged.bookId, 3]]);

  const [targetId] = await createBooks(server, [{ title: 'Hedef' }]);
  await moderator.call(catalogRoutes.mergeDuplicates, {
    body: { kind: 'edition', sourceId: merged.bookId, targetId },
  });
  expect(await listRequests(title)).toEqual([[purged.bookId, 2]]);

  await purged.reader.call(userRoutes.deleteAccount);
  await server.runSql(`UPDATE accounts SET deleted_at = deleted_at - interval '29 days'`);
  await purgeAccountsJob.run(server.context);
  expect(await listRequests(title)).toEqual([[listed.bookId, 1]]);

  await moderator.call(routes.decideSuggestion, { params: listed, body: { isApproved: true } });
  expect(await listRequests(title)).toEqual([]);
});

test('counts two readers whose transactions overlap', async () => {
  const book = { ...EMPTY_BOOK, title: 'Eşzamanlı', authors };
  const reader = await server.createReader();
  const { bookIds, suggestion } = await server.context.database.runTransaction(
    async transaction => {
      const bookIds = await saveUnlistedBooks(transaction, reader.id, [{ book }]);
      const suggestion = suggestAsNewReader(book.title);
      await waitForBlockedQuery(server);
      return { bookIds, suggestion };
    },
  );
  await suggestion;
  expect(await listRequests(book.title)).toEqual([[bookIds[0], 2]]);
});
