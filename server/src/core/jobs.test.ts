import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestServer } from '../../testing/testServer';
import { withClient } from './connection';
import { LEASE_RENEWAL_INTERVAL_MS } from './jobLeases';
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

it('starts a job with a lower priority number before a backlog', async () => {
  let finishBacklog = () => {};
  const backlogEnd = new Promise<void>(resolve => (finishBacklog = resolve));
  // The backlog occupies every worker that takes it until the urgent job has run.
  const backlogJob = { name: 'backlog', run: () => backlogEnd };
  const urgentJob = { name: 'urgent', priority: -1, run: async () => finishBacklog() };
  for (const job of [backlogJob, backlogJob, backlogJob, urgentJob])
    await enqueueJob(context.database, job, undefined);
  onTestFinished(await startJobRunner(context, [backlogJob, urgentJob]));
  onTestFinished(() => finishBacklog());
  await expect.poll(listJobs, { timeout: 20_000 }).toEqual([]);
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

it('unlocks the job of a pool without a lease, and keeps a long job of a live pool locked', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  let finishLongJob = () => {};
  const longJob = {
    name: 'long',
    run: vi.fn(() => new Promise<void>(resolve => (finishLongJob = resolve))),
  };
  const abandonedJob = { name: 'abandoned', run: vi.fn(async () => undefined) };
  onTestFinished(await startJobRunner(context, [longJob, abandonedJob]));
  onTestFinished(() => finishLongJob());
  await enqueueJob(context.database, longJob, undefined);
  await vi.waitUntil(() => longJob.run.mock.calls.length, 20_000);
  await context.database.runTransaction(async transaction => {
    await enqueueJob(transaction, abandonedJob, undefined);
    await transaction.query({
      text: `update graphile_worker._private_jobs
             set locked_by = coalesce(locked_by, 'killed'), locked_at = now() - interval '61 seconds'`,
    });
  });

  await vi.waitUntil(() => {
    vi.advanceTimersByTime(LEASE_RENEWAL_INTERVAL_MS);
    return abandonedJob.run.mock.calls.length;
  }, 20_000);
  await expect
    .poll(
      () =>
        runSql(
          'select task_identifier, attempts from graphile_worker.jobs where locked_at is not null',
        ),
      { timeout: 20_000 },
    )
    .toEqual([{ task_identifier: 'long', attempts: 1 }]);
});
