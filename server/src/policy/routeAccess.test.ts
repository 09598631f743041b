import { expect, test } from 'vitest';
import { VIEWER_KINDS } from '../../testing/access/scenario';
import { createBooks } from '../../testing/books';
import { createTestServer } from '../../testing/testServer';

const rows = Object.values(
  import.meta.glob('../../testing/access/*Rows.ts', { eager: true, import: 'rows' }),
).flat();
const server = await createTestServer();
const [bookId] = await createBooks(server, [{ title: 'Çalıkuşu' }]);

function getRouteName({ method, path }) {
  return `${method} ${path}`;
}

async function observeOutcome(row, kind) {
  const owner = await server.createReader();
  const viewer = kind === 'owner' ? owner : await server.createReader();
  const scenario = { server, owner, viewer, bookId };
  const { marker, ...input } = (await row.prepare?.(scenario)) ?? {};
  const client = (await VIEWER_KINDS[kind](scenario)) ?? viewer;
  const response = await client.send(row.route, input);
  if (response.statusCode >= 400) return response.statusCode;
  return !marker || response.body.includes(marker) ? 'ok' : 'filtered';
}

test('has a row for every route of the OpenAPI document', async () => {
  await server.app.ready();
  const routeNames = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method =>
      getRouteName({ method: method.toUpperCase(), path: path.replace(/\{(\w+)\}/g, ':$1') }),
    ),
  );
  expect([...new Set(rows.map(row => getRouteName(row.route)))].sort()).toEqual(routeNames.sort());
});

test.each(rows.map(row => [getRouteName(row.route), row]))(
  '%s gives each kind of viewer its outcome',
  async (_name, row) => {
    const expectedOutcomes = { signedOut: 401, noProfile: 403, ...row.outcomes };
    const actualOutcomes = {};
    for (const kind of Object.keys(VIEWER_KINDS)) {
      expectedOutcomes[kind] ??= row.otherwise ?? 'ok';
      actualOutcomes[kind] = await observeOutcome(row, kind);
    }
    expect(actualOutcomes).toEqual(expectedOutcomes);
  },
);
