import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAdmissionCheck, MAX_BURST_MS, MAX_STANDING_QUEUE_LENGTH } from './admission';

const FULL_QUEUE_LENGTH = 1000;

function createScenario() {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const httpServer = new EventEmitter();
  const getWaitingCount = vi.fn();
  const assertCapacity = createAdmissionCheck({ httpServer, poolSize: 10, getWaitingCount });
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
    async acceptConnections(turnCount: number) {
      for (let turn = 0; turn < turnCount; turn += 1) {
        httpServer.emit('connection');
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
