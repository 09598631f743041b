import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createKeyedQueue } from './keyedQueue';

test('drain waits for a task that a running task queues', async () => {
  const runInOrder = createKeyedQueue();
  const finishedKeys: string[] = [];
  void runInOrder('fanout', async () => {
    await setTimeout(1);
    void runInOrder('delivery', () => setTimeout(10).then(() => finishedKeys.push('delivery')));
    finishedKeys.push('fanout');
  });
  await runInOrder.drain();
  expect(finishedKeys).toEqual(['fanout', 'delivery']);
});
