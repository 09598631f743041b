import { startJanus } from '@derkenar/dev-server/mediaServers/mediaServers';
import { afterAll } from 'vitest';
import { defineConformanceTests } from '../meetings/conformance';
import { launchMeetingBrowser } from '../meetings/meetingBrowser';
import { startMeetingServer } from '../meetings/meetingServer';

let janus = await startJanus();
afterAll(() => janus.stop());

defineConformanceTests({
  server: await startMeetingServer(janus.environment),
  openPage: await launchMeetingBrowser(),
  async crashEngine() {
    await janus.stop();
    janus = await startJanus();
  },
});
