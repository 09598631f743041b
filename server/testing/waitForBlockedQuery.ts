import { expect } from 'vitest';
import type { TestServer } from './testServer';

/** Waits until exactly one query in the server's database is blocked by a lock. */
export async function waitForBlockedQuery(server: TestServer) {
  await expect
    .poll(
      () =>
        server.runSql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      { timeout: 9000 },
    )
    .toHaveLength(1);
}
