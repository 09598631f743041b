import { expectExactTotals } from '@derkenar/server/testing/catalog';
import type { TestServer } from '@derkenar/server/testing/testServer';
import { expect } from 'vitest';

/** Each counter column, and the rows that it counts. */
const COUNTERS = {
  'users.follower_count': `follows WHERE followee_id = users.id AND state = 'active'`,
  'users.following_count': `follows WHERE follower_id = users.id AND state = 'active'`,
  'posts.like_count': 'likes WHERE post_id = posts.id',
  'posts.comment_count': `comments WHERE post_id = posts.id AND status = 'visible'`,
  'clubs.member_count': `memberships WHERE club_id = clubs.id AND state = 'active'`,
  'moderation_cases.report_count': 'reports WHERE case_id = moderation_cases.id',
};

export async function expectExactCounters(server: TestServer) {
  const statements = Object.entries(COUNTERS).map(
    ([column, rows]) =>
      `SELECT '${column}' AS counter, id FROM ${column.split('.')[0]} WHERE ${column} <> (SELECT count(*) FROM ${rows})`,
  );
  expect(await server.runSql(statements.join(' UNION ALL '))).toEqual([]);
  await expectExactTotals(server);
}
