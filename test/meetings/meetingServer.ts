import { meetingRoutes } from '@derkenar/contract';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { probePort } from '@derkenar/dev-server/ports';
import type { Environment } from '@derkenar/server/core/config';
import { createLogger } from '@derkenar/server/core/logger';
import { createClub, createEvent } from '@derkenar/server/testing/clubs';
import {
  createTestServer,
  type TestReader,
  type TestServer,
} from '@derkenar/server/testing/testServer';
import { vi } from 'vitest';

export type MeetingServer = Awaited<ReturnType<typeof startMeetingServer>>;

/** Starts a listening server that keeps its log. Call it at a test file's top level. */
export async function startMeetingServer(environment: Environment = {}, host = LOOPBACK_ADDRESS) {
  const port = await probePort(host, 0);
  const logLines: string[] = [];
  const server = await createTestServer({
    environment: { ...environment, PORT: String(port), PUBLIC_URL: `http://localhost:${port}` },
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  });
  return { ...server, logLines, url: await server.app.listen({ host, port }) };
}

/** Creates a reader for each name, a club whose admin is the first, and an event that is open. */
export async function createMeeting(server: TestServer, names: string[], startsInMinutes = 10) {
  const readers = await Promise.all(
    names.map(async name => ({ ...(await server.createReader({ displayName: name })), name })),
  );
  const [admin, ...members] = readers;
  const club = await createClub(admin, members);
  const event = await createEvent(admin, club, startsInMinutes);
  return {
    readers,
    club,
    event,
    createToken: (reader: Pick<TestReader, 'call'>) =>
      reader.call(meetingRoutes.createMeetingToken, { params: event }),
    getTokenOutcome: (reader: TestReader) =>
      reader.getOutcome(meetingRoutes.createMeetingToken, { params: event }),
    callAsAdmin: (route, reader: TestReader) =>
      admin.call(route, { params: { id: event.id, userId: reader.id } }),
  };
}

/** Repeats `assertion` until it passes. The timeout allows for a busy machine. */
export function waitForAssertion<Result>(
  assertion: () => Result | Promise<Result>,
  interval = 200,
) {
  return vi.waitFor(assertion, { timeout: 45_000, interval });
}
