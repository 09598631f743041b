import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { awaitInOrder } from './awaitInOrder';

test('rejects with the error of the lowest index, although a later one came first', async () => {
  const slowFailure = setImmediate().then(() => Promise.reject(new Error('first')));
  await expect(awaitInOrder([slowFailure, Promise.reject(new Error('second'))])).rejects.toThrow(
    'first',
  );
});
