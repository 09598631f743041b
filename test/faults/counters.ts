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
  'poll_options.vote_count': 'poll_votes WHERE option_id = poll_options.id',
};

/** Each table of totals, and the same rows computed from the tables that it summarizes. */
const TOTALS = {
  reading_totals: {
    stored: 'SELECT user_id, year, dimension, key, book_count, page_count FROM reading_totals',
    expected: `SELECT user_id, year, dimension, key, count(*), sum(coalesce(page_count, 0))
      FROM readings, list_reading_keys(readings) GROUP BY 1, 2, 3, 4`,
  },
  rsvp_totals: {
    stored: `SELECT event_id, answer, count FROM rsvp_totals,
      LATERAL (VALUES ('going', going_count), ('maybe', maybe_count), ('no', no_count)) AS total (answer, count)
      WHERE count <> 0`,
    expected: 'SELECT event_id, answer, count(*) FROM rsvps GROUP BY 1, 2',
  },
  // The fault tests' club books have one edition, and their readers share every entry.
  club_book_totals: {
    stored: `SELECT club_book_id, rating_count, rating_sum, fraction_count, fraction_sum FROM club_book_totals
      WHERE (rating_count, rating_sum, fraction_count, fraction_sum) <> (0, 0, 0, 0)`,
    expected: `SELECT club_books.id, count(rating), coalesce(sum(rating::float8), 0), count(fraction), coalesce(sum(fraction), 0)
      FROM club_books JOIN memberships USING (club_id) JOIN shelf_items USING (user_id, book_id) JOIN books ON books.id = book_id,
        round(CASE shelf WHEN 'read' THEN 1 ELSE current_page::numeric / page_count END, 6) AS fraction
      WHERE memberships.state = 'active' GROUP BY 1`,
  },
};

export async function expectExactCounters(server: TestServer) {
  const statements = Object.entries(COUNTERS).map(
    ([column, rows]) =>
      `SELECT '${column}' AS counter, id FROM ${column.split('.')[0]} WHERE ${column} <> (SELECT count(*) FROM ${rows})`,
  );
  expect(await server.runSql(statements.join(' UNION ALL '))).toEqual([]);
  for (const [table, { stored, expected }] of Object.entries(TOTALS)) {
    const differences = `(${stored} EXCEPT ${expected}) UNION ALL (${expected} EXCEPT ${stored})`;
    expect(await server.runSql(differences), table).toEqual([]);
  }
  await expectExactTotals(server);
}
