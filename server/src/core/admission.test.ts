import { EventEmitter } from 'node:events';
import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAdmission, MAX_BURST_MS, MAX_STANDING_QUEUE_LENGTH } from './admission';

const FULL_QUEUE_LENGTH = 1000;

function createScenario() {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const httpServer = new EventEmitter();
  const getWaitingCount = vi.fn(() => 0);
  const { admitRequest, assertCapacity } = createAdmission({
    httpServer,
    poolSize: 10,
    getWaitingCount,
  });
  return {
    isAdmitted(waitingCount: number) {
      getWaitingCount.mockReturnValue(waitingCount);
      try {
        assertCapacity();
        return true;
      } catch {
        return false;
      }
    },
    sendOnNewConnection(startRequest: () => void) {
      const connection = new Socket();
      httpServer.emit('connection', connection);
      admitRequest(connection, startRequest);
      return connection;
    },
    async acceptConnections(turnCount: number) {
      for (let turn = 0; turn < turnCount; turn += 1) {
        httpServer.emit('connection', new Socket());
        await setImmediate();
      }
    },
  };
}

test('admits a burst, shortens a standing queue, and admits a later burst', () => {
  const { isAdmitted } = createScenario();
  expect(isAdmitted(FULL_QUEUE_LENGTH - 1)).toBe(true);
  vi.advanceTimersByTime(MAX_BURST_MS + 1);
  expect(isAdmitted(MAX_STANDING_QUEUE_LENGTH)).toBe(false);
  expect(isAdmitted(MAX_STANDING_QUEUE_LENGTH - 1)).toBe(true);
  expect(isAdmitted(MAX_STANDING_QUEUE_LENGTH)).toBe(false);

  expect(isAdmitted(0)).toBe(true);
  vi.advanceTimersByTime(MAX_BURST_MS + 1);
  expect(isAdmitted(FULL_QUEUE_LENGTH - 1)).toBe(true);
});

test('counts the requests that wait to start, and starts each admitted one', async () => {
  const { isAdmitted, sendOnNewConnection } = createScenario();
  const startRequest = vi.fn();
  for (let count = 0; count < FULL_QUEUE_LENGTH; count += 1) sendOnNewConnection(startRequest);
  expect(() => sendOnNewConnection(startRequest)).toThrow('service_unavailable');
  expect(startRequest).not.toHaveBeenCalled();

  await vi.waitFor(() => expect(startRequest).toHaveBeenCalledTimes(FULL_QUEUE_LENGTH));
  expect(isAdmitted(0)).toBe(true);
});

test('drops a request whose connection closed while it waited', async () => {
  const { sendOnNewConnection } = createScenario();
  const [startAbortedRequest, startNextRequest] = [vi.fn(), vi.fn()];
  sendOnNewConnection(startAbortedRequest).destroy();
  sendOnNewConnection(startNextRequest);
  await vi.waitFor(() => expect(startNextRequest).toHaveBeenCalled());
  expect(startAbortedRequest).not.toHaveBeenCalled();
});

test('starts no request while refused ones arrive on new connections', async () => {
  const { sendOnNewConnection } = createScenario();
  const startRequest = vi.fn();
  for (let count = 0; count < FULL_QUEUE_LENGTH; count += 1) sendOnNewConnection(startRequest);
  for (let turn = 0; turn < 5; turn += 1) {
    expect(() => sendOnNewConnection(startRequest)).toThrow('service_unavailable');
    await setImmediate();
  }
  expect(startRequest).not.toHaveBeenCalled();
});

test('refuses until the listen backlog is empty, but only after an overload', async () => {
  const { isAdmitted, acceptConnections } = createScenario();
  await acceptConnections(100);
  expect(isAdmitted(0)).toBe(true);
  expect(isAdmitted(FULL_QUEUE_LENGTH)).toBe(false);
  await acceptConnections(1);
  expect(isAdmitted(0)).toBe(false);
  await setImmediate();
  expect(isAdmitted(0)).toBe(true);
});
