import { clientEvents, ERROR_STATUSES } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { CLUB_VIEWER_KINDS, VIEWER_KINDS } from '../../testing/access/scenario';
import { createBooks } from '../../testing/books';
import { createClub } from '../../testing/clubs';
import { connectSocket, listenOnLoopback } from '../../testing/sockets';
import { createTestServer } from '../../testing/testServer';

const rows = Object.values(
  import.meta.glob('../../testing/access/*Rows.ts', { eager: true, import: 'rows' }),
).flat();
const server = await createTestServer();
const [bookId] = await createBooks(server, [{ title: 'Çalıkuşu' }]);

const url = await listenOnLoopback(server);

function getRouteName({ method, path, name }) {
  return name ?? `${method} ${path}`;
}

function getViewerKinds(row) {
  return row.isClubRow ? CLUB_VIEWER_KINDS : VIEWER_KINDS;
}

async function observeEventOutcome({ token }, name, payload) {
  const { ok, code } = await connectSocket(url, token).then(
    socket => socket.emitWithAck(name, payload),
    error => ({ code: error.message }),
  );
  return ok ? 'ok' : ERROR_STATUSES[code];
}

async function observeOutcome(row, kind) {
  const owner = await server.createReader();
  const viewer = kind === 'owner' ? owner : await server.createReader();
  let club;
  const getClub = () => (club ??= createClub(owner, [], { joinMode: 'approval' }));
  const scenario = { server, owner, viewer, bookId, getClub };
  const { marker, ...input } = (await row.prepare?.(scenario)) ?? {};
  const client = (await getViewerKinds(row)[kind](scenario)) ?? viewer;
  if (row.route.payload) return observeEventOutcome(client, row.route.name, input.body);
  const response = await client.send(row.route, input);
  if (response.statusCode >= 400) return response.statusCode;
  return !marker || response.body.includes(marker) ? 'ok' : 'filtered';
}

test('has a row for every socket event and every route of the OpenAPI document', async () => {
  await server.app.ready();
  const routeNames = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method =>
      getRouteName({ method: method.toUpperCase(), path: path.replace(/\{(\w+)\}/g, ':$1') }),
    ),
  );
  expect([...new Set(rows.map(row => getRouteName(row.route)))].sort()).toEqual(
    [...routeNames, ...Object.values(clientEvents).map(getRouteName)].sort(),
  );
});

test.each(rows.map(row => [getRouteName(row.route), row]))(
  '%s gives each kind of viewer its outcome',
  async (_name, row) => {
    const expectedOutcomes = { signedOut: 401, noProfile: 403, ...row.outcomes };
    const actualOutcomes = {};
    for (const kind of Object.keys(getViewerKinds(row))) {
      expectedOutcomes[kind] ??= row.otherwise ?? 'ok';
      actualOutcomes[kind] = await observeOutcome(row, kind);
    }
    expect(actualOutcomes).toEqual(expectedOutcomes);
  },
);
