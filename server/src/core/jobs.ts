import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import { createPool, getConnectionConfig } from './connection';
import type { ServerContext } from './context';
import type { Executor } from './database';
import { defineQuery, type Params } from './query';

const JOB_CONCURRENCY = 2;

/** Background work. A job can run more than once, and is retried with backoff until it resolves. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** `payload` is stored as JSON. Keep it to ids. */
  run(context: ServerContext, payload: Payload): Promise<unknown>;
}

interface EnqueueOptions {
  delaySeconds?: number;
  /** While a job with this key waits, enqueueing it again keeps that job and its time. */
  jobKey?: string;
}

const insertJob = defineQuery(
  (params: Params<{ name: string; payload: string } & EnqueueOptions>) =>
    sql`select 1 from graphile_worker.add_job(
      ${params.name},
      ${params.payload}::json,
      run_at => now() + make_interval(secs => ${params.delaySeconds}),
      job_key => ${params.jobKey},
      job_key_mode => 'preserve_run_at'
    )`,
);

/** Stores a job. Inside a transaction it exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  { delaySeconds = 0, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await insertJob(executor, {
    name: job.name,
    payload: JSON.stringify(payload ?? {}),
    delaySeconds,
    jobKey,
  });
}

/** Runs `jobs` until the returned function is called. Instances share the work. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const { config, logger } = context;
  const pgPool = createPool(
    { ...getConnectionConfig(config.databaseUrl), max: JOB_CONCURRENCY + 1 },
    error => logger.warn({ err: error }, 'job queue connection lost'),
  );

  function createTask(job: Job<never>): Task {
    return async payload => {
      try {
        await job.run(context, payload as never);
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'job failed');
        // The queue stores and logs this message, so it omits the cause, which can quote user data.
        throw new Error(`Job ${job.name} failed`);
      }
    };
  }

  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level: string, message) => logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
      ),
    ),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
