import { sql } from 'kysely';
import type { Executor } from './database';
import type { Logger } from './logger';
import { defineQuery, type Params } from './query';

const LEASE_SECONDS = 60;
export const LEASE_RENEWAL_INTERVAL_MS = 10_000;

const renewLeases = defineQuery(
  ({ workerPoolIds }: Params<{ workerPoolIds: string[] }>) => sql`
    insert into job_leases (worker_pool_id, expires_at)
    select distinct id, now() + make_interval(secs => ${LEASE_SECONDS})
    from unnest(${workerPoolIds}::text[]) as id
    on conflict (worker_pool_id) do update set expires_at = excluded.expires_at`,
);

const unlockAbandonedJobs = defineQuery(
  () => sql`
    with expired as (delete from job_leases where expires_at < now())
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${LEASE_SECONDS})
      and locked_by not in (select worker_pool_id from job_leases where expires_at >= now())
    having count(*) > 0`,
);

/**
 * Renews the leases of this instance's busy worker pools, and unlocks the jobs of pools without a
 * lease, which graphile-worker does only after four hours. Returns a function that stops both.
 */
export function maintainJobLeases(
  executor: Executor,
  logger: Logger,
  getBusyPoolIds: () => string[],
): () => Promise<void> {
  let wasDatabaseReachable = false;
  let pendingRun: Promise<void> | undefined;

  async function runMaintenance(): Promise<void> {
    try {
      await renewLeases(executor, { workerPoolIds: getBusyPoolIds() });
      // After an outage, the other instances get one interval to renew their leases.
      if (wasDatabaseReachable) await unlockAbandonedJobs(executor);
      wasDatabaseReachable = true;
    } catch (error) {
      wasDatabaseReachable = false;
      logger.warn({ err: error }, 'job lease renewal failed');
    }
  }

  const timer = setInterval(() => {
    pendingRun ??= runMaintenance().finally(() => (pendingRun = undefined));
  }, LEASE_RENEWAL_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await pendingRun;
  };
}
