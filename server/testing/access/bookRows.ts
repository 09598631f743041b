import { bookRoutes, shelfRoutes } from '@derkenar/contract';
import { whenBlocked, whenContentHidden, type AccessRow, type Scenario } from './scenario';

async function prepareBookRequest({ bookId }: Scenario) {
  return { params: { id: bookId, bookId } };
}

async function shelveBook({ owner, bookId }: Scenario) {
  const { book } = await owner.call(shelfRoutes.rateBook, {
    params: { id: bookId },
    body: { rating: 4 },
  });
  return { params: { id: owner.id }, marker: book.title };
}

export const rows: AccessRow[] = [
  { route: bookRoutes.searchBooks, prepare: async () => ({ query: { q: 'kitap' } }) },
  { route: bookRoutes.getBook, prepare: prepareBookRequest },
  { route: bookRoutes.listEditions, prepare: prepareBookRequest },
  { route: bookRoutes.getLibraryRows },
  {
    route: shelfRoutes.listShelf,
    prepare: shelveBook,
    otherwise: 'filtered',
    outcomes: { owner: 'ok' },
  },
  {
    route: shelfRoutes.listUserShelf,
    prepare: shelveBook,
    outcomes: { ...whenContentHidden('filtered'), ...whenBlocked(404) },
  },
  {
    route: shelfRoutes.saveShelfItem,
    prepare: async ({ bookId }) => ({ params: { bookId }, body: { shelf: 'want' } }),
  },
  { route: shelfRoutes.removeShelfItem, prepare: prepareBookRequest },
  {
    route: shelfRoutes.rateBook,
    prepare: async ({ bookId }) => ({ params: { id: bookId }, body: { rating: 3 } }),
  },
  { route: shelfRoutes.removeRating, prepare: prepareBookRequest },
];
