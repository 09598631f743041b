import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterAll } from 'vitest';
import { defineConformanceTests } from './conformance';
import { launchMeetingBrowser } from './meetingBrowser';
import { startMeetingServer } from './meetingServer';

const childProcesses = [];
const recordChildProcess = message => childProcesses.push(message.process);
subscribe('child_process', recordChildProcess);
afterAll(() => unsubscribe('child_process', recordChildProcess));

defineConformanceTests({
  server: await startMeetingServer(),
  openPage: await launchMeetingBrowser(),
  async crashEngine() {
    childProcesses
      .findLast(child => child.spawnargs.join().includes('mediaProcess'))
      .kill('SIGKILL');
  },
});
