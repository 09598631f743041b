import { EventEmitter } from 'node:events';
import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createRequestQueue, MAX_PAUSED_TURN_COUNT } from './requestQueue';

function createScenario() {
  const httpServer = new EventEmitter();
  const queue = createRequestQueue(httpServer);
  const startedIndexes: number[] = [];
  let requestCount = 0;

  function acceptConnection() {
    const connection = new Socket();
    httpServer.emit('connection', connection);
    return connection;
  }

  function sendRequest(connection = acceptConnection()) {
    const index = requestCount;
    requestCount += 1;
    queue.recordConnectionUse(connection);
    queue.addRequest(() => startedIndexes.push(index));
    return connection;
  }

  return { startedIndexes, acceptConnection, sendRequest };
}

test('starts a request on a used connection at once, while others connect without one', async () => {
  const { startedIndexes, acceptConnection, sendRequest } = createScenario();
  const connection = sendRequest();
  await expect.poll(() => startedIndexes).toEqual([0]);
  acceptConnection();
  sendRequest(connection);
  expect(startedIndexes).toEqual([0, 1]);
});

test('pauses while new connections send requests, then starts growing batches in order', async () => {
  const { startedIndexes, sendRequest } = createScenario();
  for (let turn = 0; turn < 3; turn += 1) {
    sendRequest(sendRequest());
    await setImmediate();
  }
  for (const expectedCount of [0, 1, 3, 6]) {
    expect(startedIndexes).toEqual([...Array(expectedCount).keys()]);
    await setImmediate();
  }
});

test('starts requests although every turn has a new connection', async () => {
  const { startedIndexes, sendRequest } = createScenario();
  for (let turn = 0; turn < 2 * (MAX_PAUSED_TURN_COUNT + 1); turn += 1) {
    sendRequest();
    await setImmediate();
  }
  expect(startedIndexes).toEqual([0, 1]);
});
