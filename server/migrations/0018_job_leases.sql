-- A worker pool renews its lease while it runs a job. Without a lease, its jobs are unlocked.
CREATE TABLE job_leases (
  worker_pool_id text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);
