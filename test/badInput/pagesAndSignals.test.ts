import { clientSignalSchema } from '@derkenar/contract';
import { startOpenIdProvider } from '@derkenar/dev-server/openIdProvider/startOpenIdProvider';
import { recordRoutes } from '@derkenar/dev-server/recordRoutes';
import { createBooks } from '@derkenar/server/testing/books';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createMeeting, startMeetingServer } from '../meetings/meetingServer';
import { joinBySocket, PRESENCE } from '../meetings/signalClient';
import {
  createBadValueArbitrary,
  getRunParameters,
  serializeJson,
  serializeUrlComponent,
} from './arbitraries';
import { listFieldPaths, replaceField } from './fieldPaths';
import { createForeignData, PRIVATE_TEXT } from './foreignData';

/** The names that any page reads from its query string or form. */
const FIELD_NAMES = ['lang', 'token', 'state', 'code', 'error', 'email', 'challenge'];

const provider = await startOpenIdProvider({ host: '127.0.0.1', publicHost: '127.0.0.1', port: 0 });
afterAll(() => provider.stop());
const [server, routes] = await recordRoutes(() =>
  startMeetingServer({ ...provider.environment, RATE_LIMIT_MULTIPLIER: '1000000' }),
);
const [bookId] = await createBooks(server, [{ title: 'Çalıkuşu' }]);
const foreignIds = await createForeignData(server, bookId);
const badValue = createBadValueArbitrary(foreignIds);
const badComponent = badValue.map(serializeUrlComponent);
const badForm = fc
  .array(fc.tuple(fc.constantFrom(...FIELD_NAMES), badComponent), { maxLength: 4 })
  .map(fields => fields.map(field => field.join('=')).join('&'));
const meeting = await createMeeting(server, ['Zeynep', 'Mert']);
const createToken = async (index: number) =>
  (await meeting.createToken(meeting.readers[index])).token;

test.each(routes.filter(route => route.isHidden))(
  '$method $path answers bad input without a 5xx or private data',
  async ({ method, path }) => {
    const authorization = `Bearer ${await createToken(0)}`;
    async function checkRequest(parameter: string, form: string) {
      const { statusCode, body } = await server.app.inject({
        method,
        url: `${path.replace(/:\w+|\*/, () => parameter)}?${form}`,
        headers: { authorization, 'content-type': 'application/x-www-form-urlencoded' },
        payload: method === 'POST' ? `email=okur@example.com&${form}` : undefined,
      });
      expect(statusCode, body.slice(0, 200)).toBeLessThan(500);
      expect(body).not.toContain(PRIVATE_TEXT);
    }

    if (path.includes(':id')) for (const id of foreignIds) await checkRequest(id, '');
    const parameter = fc.oneof(badComponent, fc.constantFrom('local', bookId));
    await fc.assert(
      fc.asyncProperty(parameter, badForm, checkRequest),
      getRunParameters(path, method === 'POST' ? FIELD_NAMES.length : 2),
    );
  },
);

test.each(clientSignalSchema.options.map(schema => [schema.shape.type.value, schema]))(
  'a bad %s signal ends no other participant’s meeting',
  async (type, schema) => {
    const bystander = await joinBySocket(server, await createToken(0));
    const paths = listFieldPaths({ body: schema });

    async function checkSignal(path: string[], value: unknown) {
      const token = await createToken(1);
      const validSignal = {
        type,
        token,
        isRejoin: false,
        presence: PRESENCE,
        sdp: 'v=0',
        userIds: [],
      };
      const json = serializeJson(replaceField({ body: validSignal }, path, value).body);
      const client = await joinBySocket(server, token, type === 'join' ? json : {});
      if (type !== 'join') client.send(json);
      client.leave();
      await client.endReason;
      expect(JSON.stringify(client.signals)).not.toContain(PRIVATE_TEXT);
    }

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), badValue, checkSignal),
      getRunParameters(type, 2),
    );
    bystander.send({ type: 'presence', presence: { ...PRESENCE, isHandRaised: true } });
    await bystander.expectParticipants([{ isHandRaised: true }]);
    expect(server.logLines.filter(line => JSON.parse(line).level >= 50)).toEqual([]);
  },
);
