import { shelfRoutes } from '@derkenar/contract';
import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createBook, createPage } from '../../../testing/contentFixtures';
import { renderAccountHook, setConnected } from '../../../testing/renderAccountHook';
import { createScriptedApi } from '../../../testing/scriptedApi';
import { useShelfActions } from '../shelves/useShelfActions';
import { useShelfQuery } from '../shelves/useShelfQuery';
import { useWorkProgress } from './useWorkProgress';

test('offline, progress comes from the cached shelves and follows queued changes', async () => {
  const book = createBook();
  const otherEdition = createBook({ id: '77', pageCount: 400 });
  await setConnected(true);
  createScriptedApi().reply(shelfRoutes.listShelf, {
    ...createPage([
      {
        book,
        shelf: 'reading',
        currentPage: 40,
        dateRead: null,
        rating: null,
        note: null,
        isPrivate: false,
        updatedAt: '',
      },
    ]),
    counts: { read: 0, reading: 1, want: 0 },
  });
  const { result } = await renderAccountHook(() => {
    const [workId, setWorkId] = useState<string | null>(null);
    return {
      ...useShelfActions(),
      setWorkId,
      shelf: useShelfQuery({}),
      progress: useWorkProgress(workId),
    };
  });
  await waitFor(() => expect(result.current.shelf.items).toHaveLength(1));
  await setConnected(false);

  await act(async () => result.current.setWorkId(book.workId));
  expect(result.current.progress).toMatchObject({
    book: { id: book.id },
    currentPage: 40,
    hasFinished: false,
  });
  await act(async () => result.current.markReading(otherEdition, 300));
  expect(result.current.progress).toMatchObject({
    book: { id: '77' },
    currentPage: 300,
    hasFinished: false,
  });
  await act(async () => result.current.rateBook(book, 4));
  expect(result.current.progress).toMatchObject({ book: { id: '77' }, hasFinished: true });
});
