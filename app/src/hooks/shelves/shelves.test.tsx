import { bookRoutes, postRoutes, shelfRoutes, type ShelfItem } from '@derkenar/contract';
import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createBook, createPage, createPost } from '../../../testing/contentFixtures';
import { renderAccountHook, setConnected } from '../../../testing/renderAccountHook';
import { createScriptedApi } from '../../../testing/scriptedApi';
import { useAccount } from '../../context/AccountContext';
import { useBookQuery, useBookSearchQuery } from '../books/useBookQueries';
import { useBookPostsQuery } from '../posts/usePostQueries';
import { useShelfActions } from './useShelfActions';
import { useShelfQuery } from './useShelfQuery';

const book = createBook();
const SHELVED_ITEM: ShelfItem = {
  book: createBook({ id: '6', title: 'Çalıkuşu' }),
  shelf: 'read',
  rating: null,
  dateRead: null,
  currentPage: null,
  note: null,
  isPrivate: false,
  updatedAt: '2026-01-01T09:00:00.000Z',
};

async function renderLibrary() {
  await setConnected(true);
  const api = createScriptedApi();
  api.reply(bookRoutes.getBook, book);
  api.reply(bookRoutes.searchBooks, createPage([book]));
  api.reply(
    postRoutes.listBookReviews,
    createPage(
      ['1', '2'].map(id => createPost({ id, authorId: id, kind: 'review', bookId: book.id })),
    ),
  );
  api.reply(shelfRoutes.listShelf, ({ query }) => ({
    ...createPage(query.shelf === 'read' ? [SHELVED_ITEM] : []),
    counts: { read: 1, reading: 0, want: 0 },
  }));
  const { result } = await renderAccountHook(() => {
    const [shelfText, setShelfText] = useState('');
    const [searchText, setSearchText] = useState('hayvan');
    return {
      ...useShelfActions(),
      setShelfText,
      setSearchText,
      account: useAccount(),
      detail: useBookQuery(book.id).data,
      rows: useBookSearchQuery(searchText).items,
      reviews: useBookPostsQuery(book.id, 'review').items,
      read: useShelfQuery({ shelf: 'read', sort: 'title', q: shelfText }),
      want: useShelfQuery({ shelf: 'want' }),
    };
  });
  await waitFor(() => expect(result.current.want.counts).toBeDefined());
  return { api, result };
}

test('a rating shows alike everywhere, while queued and after it is sent', async () => {
  const { api, result } = await renderLibrary();
  await setConnected(false);
  await act(async () => result.current.rateBook(book, 1));
  await act(async () => result.current.rateBook(book, 3));
  const totals = { ratingAverage: 4, ratingCount: 3, viewerShelf: 'read' };
  const expected = {
    detail: {
      ...totals,
      ratingHistogram: [0, 0, 0, 0, 0, 1, 0, 1, 0, 1],
      shelfEntry: { rating: 3, dateRead: null },
    },
    rows: [totals],
    reviews: [{ rating: 3 }, { rating: null }],
    read: { items: [SHELVED_ITEM, { book: { id: book.id }, rating: 3 }], counts: { read: 2 } },
    want: { items: [], counts: { read: 2 } },
  };
  expect(result.current).toMatchObject(expected);

  // With every refetch failing, only the committed updates can keep the rating on screen.
  api.replyWithError(bookRoutes.getBook, 'rate_limited');
  api.replyWithError(shelfRoutes.listShelf, 'rate_limited');
  api.reply(shelfRoutes.rateBook, { ...SHELVED_ITEM, book });
  await setConnected(true);
  await waitFor(() => expect(result.current.read.isError).toBe(true));
  expect(result.current.account.outbox.getEntries()).toEqual([]);
  expect(result.current).toMatchObject(expected);
});

test('lists and counts follow an offline shelve, move and removal', async () => {
  const { result } = await renderLibrary();
  await setConnected(false);
  await act(async () => result.current.shelveBook(book, { shelf: 'want', isPrivate: true }));
  expect(result.current.want).toMatchObject({
    items: [{ book: { id: book.id } }],
    counts: { read: 1, want: 1 },
  });

  await act(async () =>
    result.current.shelveBook(book, {
      shelf: 'read',
      dateRead: '2026-01-01',
      isPrivate: undefined,
    }),
  );
  expect(result.current.want).toMatchObject({ items: [], counts: { read: 2, want: 0 } });
  expect(result.current.read.items[1]).toMatchObject({ dateRead: '2026-01-01', isPrivate: true });

  await act(async () => result.current.removeBook(book));
  expect(result.current.read).toMatchObject({
    items: [SHELVED_ITEM],
    counts: { read: 1, want: 0 },
  });
  expect(result.current.detail?.shelfEntry).toBeNull();
});

test('searches the cached shelves offline, without Turkish letters', async () => {
  const { result } = await renderLibrary();
  await setConnected(false);
  await act(async () => result.current.rateBook(book, 3));
  await act(async () => result.current.setShelfText('calikusu'));
  await waitFor(() => expect(result.current.read.items).toEqual([SHELVED_ITEM]));
  expect(result.current.read.counts?.read).toBe(2);
});

test('a search sends only the settled text and keeps the previous rows meanwhile', async () => {
  const { api, result } = await renderLibrary();
  api.reply(bookRoutes.searchBooks, () => new Promise(() => undefined));
  for (const text of ['k', 'ku', 'kurk ']) act(() => result.current.setSearchText(text));
  await waitFor(() =>
    expect(api.getRequests(bookRoutes.searchBooks).map(({ query }) => query.q)).toEqual([
      'hayvan',
      'kurk',
    ]),
  );
  expect(result.current.rows).toHaveLength(1);
  await act(async () => result.current.setSearchText(' '));
  expect(result.current.rows).toEqual([]);
});
