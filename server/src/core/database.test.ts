import { postRoutes, systemRoutes } from '@derkenar/contract';
import { describe, expect, test, vi } from 'vitest';
import { createPost } from '../../testing/content';
import { createTestServer } from '../../testing/testServer';
import { isDatabaseUnavailable } from './database';
import { createLogger } from './logger';

const { context, environment, runSql } = await createTestServer();
const singleConnectionServer = await createTestServer({
  environment: { ...environment, DATABASE_POOL_SIZE: '1' },
  logger: createLogger('silent'),
});
const { database } = context;
await runSql('CREATE TABLE counters AS SELECT generate_series(1, 2) AS id, 0 AS value');

function incrementCounter(executor, id) {
  return executor.query({
    text: 'UPDATE counters SET value = value + 1 WHERE id = $1',
    values: [id],
  });
}

test('rolls back, skips after-commit callbacks and refuses later statements', async () => {
  const callback = vi.fn();
  let endedTransaction;
  const result = database.runTransaction(async transaction => {
    endedTransaction = transaction;
    transaction.runAfterCommit(callback);
    await incrementCounter(transaction, 1);
    throw new Error('refused');
  });
  await expect(result).rejects.toThrow('refused');
  await expect(incrementCounter(endedTransaction, 1)).rejects.toThrow('has ended');
  expect(callback).not.toHaveBeenCalled();
  expect(await runSql('SELECT value FROM counters')).toEqual([{ value: 0 }, { value: 0 }]);
});

test('retries the transaction that loses a deadlock', async () => {
  let lockCount = 0;
  await Promise.all(
    [
      [1, 2],
      [2, 1],
    ].map(([firstId, secondId]) =>
      database.runTransaction(async transaction => {
        await incrementCounter(transaction, firstId);
        lockCount += 1;
        await vi.waitUntil(() => lockCount >= 2, 10_000);
        await incrementCounter(transaction, secondId);
      }),
    ),
  );
  expect(lockCount).toBe(3);
  expect(await runSql('SELECT value FROM counters')).toEqual([{ value: 2 }, { value: 2 }]);
});

test('reports a connection lost inside a transaction as unavailable, and recovers', async () => {
  const result = database.runTransaction(transaction =>
    transaction.query({ text: 'SELECT pg_terminate_backend(pg_backend_pid())' }),
  );
  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  expect(await runSql('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('gives a deferred result after commit', async () => {
  const getResult = await database.runTransaction(async transaction =>
    transaction.deferResult(transaction.query({ text: 'SELECT 7 AS value' })),
  );
  expect(getResult().rows).toEqual([{ value: 7 }]);
});

test.each([false, true])(
  'rolls back with the error of a deferred statement (hasLaterStatement: %s)',
  async hasLaterStatement => {
    const expectedRows = await runSql('SELECT * FROM counters ORDER BY id');
    const callback = vi.fn();
    const result = database.runTransaction(async transaction => {
      transaction.runAfterCommit(callback);
      await incrementCounter(transaction, 1);
      transaction.deferResult(transaction.query({ text: 'SELECT 1 / 0' }));
      if (hasLaterStatement) await incrementCounter(transaction, 2);
    });
    await expect(result).rejects.toThrow('division by zero');
    expect(callback).not.toHaveBeenCalled();
    expect(await runSql('SELECT * FROM counters ORDER BY id')).toEqual(expectedRows);
  },
);

describe('readAfterCommit', () => {
  const { database: singleConnectionDatabase } = singleConnectionServer.context;

  async function commitWithRead(text) {
    let readResult;
    await singleConnectionDatabase.runTransaction(async transaction => {
      transaction.readAfterCommit(
        executor => executor.query({ text }),
        result => (readResult = result),
      );
      await transaction.query({ text: 'UPDATE counters SET value = 50 WHERE id = 1' });
    });
    return { readResult };
  }

  test('reads the committed rows, and holds the connection until it ends', async () => {
    const { readResult } = await commitWithRead(
      'SELECT value FROM counters, pg_sleep(0.05) WHERE id = 1',
    );
    await singleConnectionServer.runSql('UPDATE counters SET value = 0');
    expect((await readResult).rows).toEqual([{ value: 50 }]);
  });

  test('leaves the commit standing when the read fails', async () => {
    const { readResult } = await commitWithRead('SELECT 1 / 0');
    await expect(readResult).rejects.toThrow('division by zero');
    expect(await singleConnectionServer.runSql('SELECT value FROM counters WHERE id = 1')).toEqual([
      { value: 50 },
    ]);
  });

  test('skips its callback when a deferred statement rolls back', async () => {
    const callback = vi.fn();
    const result = singleConnectionDatabase.runTransaction(async transaction => {
      transaction.readAfterCommit(executor => executor.query({ text: 'SELECT 1' }), callback);
      transaction.deferResult(transaction.query({ text: 'SELECT 1 / 0' }));
    });
    await expect(result).rejects.toThrow('division by zero');
    await singleConnectionServer.runSql('SELECT 1');
    expect(callback).not.toHaveBeenCalled();
  });
});

test.each([
  ['UTC', '2026-01-31 09:30:00+00', '2026-01-31T09:30:00.000Z'],
  ['UTC', '2026-01-31 12:30:00.5+03', '2026-01-31T09:30:00.500Z'],
  ['UTC', '2026-01-31 09:30:59.999999+00', '2026-01-31T09:30:59.999Z'],
  ['UTC', '0044-03-15 09:30:00.01+00', '0044-03-15T09:30:00.010Z'],
  ['UTC', '10000-01-01 00:00:00+00', '+010000-01-01T00:00:00.000Z'],
  ['Europe/Istanbul', '2026-01-31 09:30:00+00', '2026-01-31T09:30:00.000Z'],
])('in the time zone %s, reads the instant %s as %s', async (timeZone, instant, expected) => {
  const { rows } = await database.runTransaction(async transaction => {
    await transaction.query({ text: `SET LOCAL TimeZone = '${timeZone}'` });
    return transaction.query({ text: 'SELECT $1::timestamptz AS value', values: [instant] });
  });
  expect(rows).toEqual([{ value: expected }]);
});

test('a read-only database fails writes and readiness with 503, and new connections recover', async () => {
  const reader = await singleConnectionServer.createReader();
  const setReadOnly = () => singleConnectionServer.runSql('SET default_transaction_read_only = on');
  const getHealthStatus = async () => (await reader.getOutcome(systemRoutes.getHealth)).status;

  await setReadOnly();
  expect(await reader.getOutcome(postRoutes.getFeed)).toEqual({ status: 200 });
  expect([await getHealthStatus(), await getHealthStatus()]).toEqual([503, 200]);

  await setReadOnly();
  await expect(createPost(reader)).rejects.toThrow('service_unavailable');
  await expect(createPost(reader)).resolves.toHaveProperty('id');
});
