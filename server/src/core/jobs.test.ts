import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestServer } from '../../testing/testServer';
import { withClient } from './connection';
import { enqueueJob, startJobRunner } from './jobs';
import { createLogger } from './logger';

const { context, runSql } = await createTestServer({ logger: createLogger('silent') });

function listJobs() {
  return runSql('select id from graphile_worker.jobs');
}

it('stores no job when its transaction rolls back', async () => {
  const write = context.database.runTransaction(async transaction => {
    await enqueueJob(transaction, { name: 'discarded', run: vi.fn() }, undefined);
    throw new Error('Refused');
  });
  await expect(write).rejects.toThrow('Refused');
  expect(await listJobs()).toEqual([]);
});

it('runs a job again when the connection is lost while its result is stored', async () => {
  const job = { name: 'interrupted', run: vi.fn<() => Promise<unknown>>() };
  onTestFinished(await startJobRunner(context, [job]));
  await withClient(context.config.databaseUrl, async lockClient => {
    job.run.mockImplementationOnce(() =>
      lockClient.query('begin; select from graphile_worker._private_jobs for update'),
    );
    await enqueueJob(context.database, job, undefined);
    const terminateBlockedConnections = () =>
      runSql(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and wait_event = 'transactionid'`,
      );
    await expect.poll(terminateBlockedConnections, { timeout: 20_000 }).toHaveLength(1);
  });

  await expect.poll(listJobs, { timeout: 20_000 }).toEqual([]);
  expect(job.run).toHaveBeenCalledTimes(2);
});
