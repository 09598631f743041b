import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { createPool, getConnectionConfig, RESPONSE_TIMEOUT_OPTIONS } from './connection';
import type { ServerContext } from './context';
import type { Executor } from './database';
import { maintainJobLeases } from './jobLeases';
import { defineQuery, type Params } from './query';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;

/** Background work. A job can run more than once, and is retried with backoff until it resolves. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** Due jobs start in ascending order of priority. The default is 0. */
  priority?: number;
  /** `payload` is stored as JSON. Keep it to ids. */
  run(context: ServerContext, payload: Payload): Promise<unknown>;
}

interface EnqueueOptions {
  delaySeconds?: number;
  /** While a job with this key waits, enqueueing it again keeps that job and its time. */
  jobKey?: string;
}

const insertJobs = defineQuery(
  ({ name, priority, specs }: Params<{ name: string; priority?: number; specs: string }>) => sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (
        ${name}, spec.payload, null, now() + make_interval(secs => spec."delaySeconds"), null,
        spec."jobKey", ${priority}, null
      )::graphile_worker.job_spec
      from json_to_recordset(${specs}) as spec (payload json, "delaySeconds" float8, "jobKey" text)
    ), job_key_preserve_run_at => true)`,
);

const unlockJobs = defineQuery(
  ({ workerPoolIds }: Params<{ workerPoolIds: string[] }>) =>
    sql`select graphile_worker.force_unlock_workers(${workerPoolIds})`,
);

/** Stores one run of `job` for each spec. Inside a transaction they exist only if it commits. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: Job<Payload>,
  specs: ({ payload: Payload } & EnqueueOptions)[],
): Promise<void> {
  if (specs.length > 0) await insertJobs(executor, { ...job, specs: JSON.stringify(specs) });
}

export function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  return enqueueJobs(executor, job, [{ payload, ...options }]);
}

/** Runs `jobs` until the returned function is called. Instances share the work. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const { config, logger } = context;
  const pgPool = createPool(
    {
      ...getConnectionConfig(config.databaseUrl),
      ...RESPONSE_TIMEOUT_OPTIONS,
      max: JOB_CONCURRENCY + 1,
    },
    error => logger.warn({ err: error }, 'job queue connection lost'),
  );
  const poolIdsByRunningJob = new Map<unknown, string>();

  function createTask(job: Job<never>): Task {
    return async (payload, { job: queuedJob }) => {
      poolIdsByRunningJob.set(queuedJob, String(queuedJob.locked_by));
      try {
        await job.run(context, payload as never);
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'job failed');
        // The queue stores and logs this message, so it omits the cause, which can quote user data.
        throw new Error(`Job ${job.name} failed`);
      } finally {
        poolIdsByRunningJob.delete(queuedJob);
      }
    };
  }

  const runnerOptions: RunnerOptions = {
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(
      () => (level: string, message) => logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule, priority }) =>
        schedule ? [{ task: name, match: schedule, options: { jobKey: name, priority } }] : [],
      ),
    ),
  };
  const failedPoolIds: string[] = [];
  let activeRunner: Runner | undefined;
  let isStopping = false;

  async function startRunner(): Promise<void> {
    if (failedPoolIds.length > 0) await unlockJobs(pgPool, { workerPoolIds: failedPoolIds });
    const runner = await run(runnerOptions);
    runner.events.once('pool:fatalError', ({ workerPool }) => failedPoolIds.push(workerPool.id));
    if (isStopping) await runner.stop();
    else activeRunner = runner;
  }

  // A runner that cannot store a job's result exits, and leaves that job locked.
  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        await activeRunner?.promise.finally(() => (activeRunner = undefined));
        if (!isStopping) await sleep(RESTART_DELAY_MS).then(startRunner);
      } catch (error) {
        logger.warn({ err: error }, 'job runner failed');
      }
    }
  }

  await startRunner();
  const supervision = superviseRunner();
  const stopLeases = maintainJobLeases(pgPool, logger, () => [...poolIdsByRunningJob.values()]);
  return async () => {
    isStopping = true;
    // stop() rejects when the runner is already exiting.
    await Promise.allSettled([activeRunner?.stop(), supervision]);
    await stopLeases();
    await pgPool.end();
  };
}
