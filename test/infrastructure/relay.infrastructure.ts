import { MEDIA_ADDRESS } from '@derkenar/dev-server/mediaServers/isolatedNetwork';
import { startCoturn, startJanus } from '@derkenar/dev-server/mediaServers/mediaServers';
import { afterAll, expect, test } from 'vitest';
import { expectMediaBetween, joinMeeting, MEDIA_TEST_OPTIONS } from '../meetings/conformance';
import { launchMeetingBrowser, readSelectedCandidates } from '../meetings/meetingBrowser';
import { startMeetingServer } from '../meetings/meetingServer';

const [coturn, janus] = await Promise.all([startCoturn(), startJanus()]);
afterAll(coturn.stop);
afterAll(janus.stop);
const relayOnly = { ...coturn.environment, TURN_RELAY_ONLY: 'true' };
const servers = {
  'the default engine': await startMeetingServer({
    ...relayOnly,
    MEETING_PUBLIC_HOST: MEDIA_ADDRESS,
  }),
  Janus: await startMeetingServer({ ...relayOnly, ...janus.environment }),
};
const openPage = await launchMeetingBrowser();

test.each(Object.entries(servers))(
  'a relay-only join reaches %s through coturn',
  MEDIA_TEST_OPTIONS,
  async (_name, server) => {
    const { participants } = await joinMeeting(server, openPage, ['Zeynep', 'Mert']);
    await expectMediaBetween(participants);
    const relayedPair = { local: { candidateType: 'relay' } };
    for (const { page } of participants)
      expect(await readSelectedCandidates(page)).toMatchObject([relayedPair, relayedPair]);
  },
);
