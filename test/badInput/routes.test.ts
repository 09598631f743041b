import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES, MAX_JSON_BODY_BYTES } from '@derkenar/contract';
import { CLUB_VIEWER_KINDS, VIEWER_KINDS } from '@derkenar/server/testing/access/scenario';
import { createBooks } from '@derkenar/server/testing/books';
import { createClub } from '@derkenar/server/testing/clubs';
import { connectSocket, listenOnLoopback } from '@derkenar/server/testing/sockets';
import { createTestServer } from '@derkenar/server/testing/testServer';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import {
  createBadValueArbitrary,
  createCursorArbitrary,
  getRunParameters,
  RUNS_PER_FIELD,
  serializeJson,
  serializeUrlComponent,
} from './arbitraries';
import { listFieldPaths, replaceField } from './fieldPaths';
import { createForeignData, PRIVATE_TEXT } from './foreignData';

const rows = Object.values(
  import.meta.glob('../../server/testing/access/*Rows.ts', { eager: true, import: 'rows' }),
).flat();
const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1000000' } });
const url = await listenOnLoopback(server);
let [bookId] = await createBooks(server, [{ title: 'Çalıkuşu' }]);
const foreignIds = await createForeignData(server, bookId);
const badValue = createBadValueArbitrary(foreignIds);
const badCursor = fc.oneof(badValue, { arbitrary: createCursorArbitrary(foreignIds), weight: 4 });

// A moderator's request can name the shared book as the source of a merge.
beforeEach(async () => {
  const [book] = await server.runSql('SELECT merged_into_id FROM books WHERE id = $1', [bookId]);
  if (book.merged_into_id) [bookId] = await createBooks(server, [{ title: `Çalıkuşu ${bookId}` }]);
});

/** Builds the row's valid request, and a client whose kind of viewer may send it. */
async function prepareRequest(row) {
  const kinds = row.isClubRow ? CLUB_VIEWER_KINDS : VIEWER_KINDS;
  const outcomes = { signedOut: 401, ...row.outcomes, noProfile: 403 };
  const allowedKind = Object.keys(kinds).find(
    name => (outcomes[name] ?? row.otherwise ?? 'ok') === 'ok',
  );
  const kind = allowedKind ?? 'owner';
  const owner = await server.createReader();
  const viewer = kind === 'owner' ? owner : await server.createReader();
  let club;
  const getClub = () => (club ??= createClub(owner, [], { joinMode: 'approval' }));
  const scenario = { server, owner, viewer, bookId, getClub };
  const input = (await row.prepare?.(scenario)) ?? {};
  const client = (await kinds[kind](scenario)) ?? viewer;
  return {
    input,
    client,
    isAllowed: Boolean(allowedKind),
    socket: row.route.payload && (await connectSocket(url, client.token)),
  };
}

async function sendRequest({ client }, route, { params, query = {}, body }) {
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map(item => `${name}=${serializeUrlComponent(item)}`),
    )
    .join('&');
  const path = route.path.replace(/:(\w+)/g, (_match, name) => serializeUrlComponent(params[name]));
  return client.send(
    { ...route, path: `${path}?${queryString}` },
    body instanceof FormData
      ? { body }
      : { body: serializeJson(body), headers: { 'content-type': 'application/json' } },
  );
}

/** Writes the packet itself, because Socket.IO's encoder cannot serialize every bad value. */
async function sendEvent(request, { name }, { body }) {
  if (!request.socket.connected) request.socket = await connectSocket(url, request.client.token);
  const { engine } = request.socket.io;
  return new Promise(resolve => {
    function finish(statusCode: number, responseBody = '') {
      engine.off('message', readPacket).off('close', reportOversizedPacket);
      resolve({ statusCode, body: responseBody });
    }
    function readPacket(packet: string) {
      if (!packet.startsWith('31[')) return;
      const [{ ok, code }] = JSON.parse(packet.slice(2));
      finish(ok ? 200 : ERROR_STATUSES[code], packet);
    }
    const packet = `21${serializeJson([name, body])}`;
    const reportOversizedPacket = () =>
      finish(Buffer.byteLength(packet) >= MAX_JSON_BODY_BYTES ? 413 : 500, 'The socket closed');
    engine.on('message', readPacket).on('close', reportOversizedPacket).write(packet);
  });
}

test.each(rows.map(row => [row.route.name ?? `${row.route.method} ${row.route.path}`, row]))(
  '%s answers bad input without a 5xx or private data',
  async (name, row) => {
    const { route } = row;
    let request;

    async function checkChanges(changes) {
      request ??= await prepareRequest(row);
      if (request.input.body?.idempotencyKey) request.input.body.idempotencyKey = randomUUID();
      const input = changes.reduce(
        (target, [path, value]) => replaceField(target, path, value),
        request.input,
      );
      const send = route.payload ? sendEvent : sendRequest;
      const { statusCode, body } = await send(request, route, input);
      const isValid = changes.length === 0 && request.isAllowed;
      expect(statusCode, body.slice(0, 200)).toBeLessThan(isValid ? 400 : 500);
      expect(body).not.toContain(PRIVATE_TEXT);
      // An accepted request can have used up the item that it names.
      const isRepeatable = !['POST', 'DELETE'].includes(route.method) || !route.params;
      if (statusCode < 300 && !isRepeatable && !input.body?.idempotencyKey) request = undefined;
    }

    await checkChanges([]);
    const declaredPaths = listFieldPaths(route);
    for (const path of declaredPaths.filter(keys => /(\bid|Id|Ids,0)$/.test(keys.join()))) {
      for (const id of new Set(foreignIds)) await checkChanges([[path, id]]);
    }
    const paths = declaredPaths.length > 0 ? declaredPaths : [['body']];
    const change = fc.oneof(
      ...paths.map(path =>
        fc.tuple(fc.constant(path), path.at(-1) === 'cursor' ? badCursor : badValue),
      ),
    );
    const changes = fc.oneof({ arbitrary: fc.tuple(change), weight: 5 }, fc.tuple(change, change));
    await fc.assert(
      fc.asyncProperty(changes, checkChanges),
      getRunParameters(name, declaredPaths.length),
    );
  },
  RUNS_PER_FIELD * 5000,
);
