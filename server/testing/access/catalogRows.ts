import { randomUUID } from 'node:crypto';
import {
  bookRoutes,
  bookSuggestionRoutes,
  catalogRoutes,
  shelfImportRoutes,
  shelfRoutes,
} from '@derkenar/contract';
import { previewShelfFile, rateBook, suggestBook } from '../catalog';
import { buildPhotoForm } from '../photos';
import type { AccessRow, Scenario } from './scenario';

const MODERATORS_ONLY = { otherwise: 403, outcomes: { moderator: 'ok' } } as const;
const OWNER_ONLY = { otherwise: 404, outcomes: { owner: 'ok' } } as const;
const SHELF_FILE = 'Title,Author\n';

function prepareRowRequest(table: string) {
  return async ({ server }: Scenario) => {
    const [params] = await server.runSql(
      `INSERT INTO ${table} (name, name_key) VALUES ($1, $1) RETURNING id`,
      [randomUUID()],
    );
    return { params };
  };
}

async function createTwoEditions({ server }: Scenario) {
  const [source, target] = await server.runSql(`
    WITH work AS (INSERT INTO works DEFAULT VALUES RETURNING id)
    INSERT INTO books (work_id, title, source) SELECT id, 'Huzur', 'import' FROM work, generate_series(1, 2)
    RETURNING id, work_id`);
  return {
    params: { id: source.work_id },
    body: { kind: 'edition', sourceId: source.id, targetId: target.id, bookIds: [source.id] },
  };
}

async function prepareImportRequest({ server, owner }: Scenario) {
  return { params: await previewShelfFile(server, owner, SHELF_FILE) };
}

export const rows: AccessRow[] = [
  {
    route: bookRoutes.listTranslations,
    prepare: async ({ bookId }) => ({ params: { id: bookId } }),
  },
  { route: catalogRoutes.searchContributors, prepare: async () => ({ query: { q: 'atay' } }) },
  { route: catalogRoutes.getContributor, prepare: prepareRowRequest('contributors') },
  { route: catalogRoutes.listContributorBooks, prepare: prepareRowRequest('contributors') },
  { route: catalogRoutes.searchPublishers, prepare: async () => ({ query: { q: 'can' } }) },
  { route: catalogRoutes.getPublisher, prepare: prepareRowRequest('publishers') },
  { route: catalogRoutes.listPublisherBooks, prepare: prepareRowRequest('publishers') },
  { route: catalogRoutes.mergeDuplicates, prepare: createTwoEditions, ...MODERATORS_ONLY },
  { route: catalogRoutes.splitWork, prepare: createTwoEditions, ...MODERATORS_ONLY },
  { route: bookSuggestionRoutes.listSimilarBooks },
  {
    route: bookSuggestionRoutes.createSuggestion,
    prepare: async () => ({ body: { idempotencyKey: randomUUID(), fields: { title: 'Eksik' } } }),
    outcomes: { suspended: 403 },
  },
  { route: bookSuggestionRoutes.listPendingSuggestions, ...MODERATORS_ONLY },
  {
    route: bookSuggestionRoutes.decideSuggestion,
    prepare: async ({ owner }) => ({
      params: await suggestBook(owner, { title: 'Eksik' }),
      body: { isApproved: false },
    }),
    ...MODERATORS_ONLY,
  },
  { route: bookSuggestionRoutes.listMissingBooks, ...MODERATORS_ONLY },
  {
    route: bookSuggestionRoutes.saveBook,
    prepare: async ({ bookId }) => ({ params: { id: bookId }, body: { fields: { year: 1922 } } }),
    ...MODERATORS_ONLY,
  },
  {
    route: shelfRoutes.changeEdition,
    async prepare({ owner, bookId }) {
      // Another request can have listed a book with a fixed title.
      const params = await suggestBook(owner, { title: `Eksik ${randomUUID()}` });
      await rateBook(owner, params.bookId, 4);
      return { params, body: { editionId: bookId } };
    },
    ...OWNER_ONLY,
  },
  {
    route: shelfImportRoutes.createImport,
    prepare: async () => ({ body: buildPhotoForm(Buffer.from(SHELF_FILE)) }),
  },
  { route: shelfImportRoutes.getImport, prepare: prepareImportRequest, ...OWNER_ONLY },
  { route: shelfImportRoutes.confirmImport, prepare: prepareImportRequest, ...OWNER_ONLY },
  {
    route: shelfImportRoutes.exportShelves,
    prepare: async ({ owner, bookId }) => ({
      marker: (await rateBook(owner, bookId, 4)).book.title,
    }),
    ...OWNER_ONLY,
    otherwise: 'filtered',
  },
];
