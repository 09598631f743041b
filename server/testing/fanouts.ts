import { vi } from 'vitest';
import { pendingFanoutsJob } from '../src/workflows/clubs/jobs';
import type { TestServer } from './testServer';

/** Resolves once the fan-outs of earlier writes have ended. */
export function finishFanouts({ context }: TestServer) {
  return pendingFanoutsJob.run(context);
}

/** Runs `write` as an instance that is killed right after each commit: no fan-out starts. */
export async function runWithoutFanouts<Result>(server: TestServer, write: () => Promise<Result>) {
  const deliverySpy = vi.spyOn(server.context.realtime, 'deliverInOrder').mockReturnValue();
  try {
    return await write();
  } finally {
    deliverySpy.mockRestore();
  }
}

/** Adds `count` new readers to a club without its services, and returns their ids in joining order. */
export async function insertMembers(server: TestServer, club: { id: string }, count: number) {
  const rows = await server.runSql(
    `WITH account AS (
       INSERT INTO accounts (email, locale)
       SELECT gen_random_uuid() || '@example.com', 'tr' FROM generate_series(1, $2) RETURNING id
     ), reader AS (
       INSERT INTO users (id, handle, display_name, age_band, is_private, sends_read_receipts, city, search_vector)
       SELECT id, 'u' || id, 'Okur', 'adult', false, true, 'Van', '' FROM account RETURNING id
     ), counted AS (
       UPDATE clubs SET member_count = member_count + $2 WHERE id = $1
     )
     INSERT INTO memberships (club_id, user_id, role, state)
     SELECT $1, id, 'member', 'active' FROM reader RETURNING user_id`,
    [club.id, count],
  );
  return rows.map(row => row.user_id as string);
}

/** Every member of the event's club answers going or maybe. */
export async function insertRsvps(server: TestServer, event: { id: string; clubId: string }) {
  await server.runSql(
    `INSERT INTO rsvps (user_id, event_id, answer)
     SELECT user_id, $1, (ARRAY['going', 'maybe'])[1 + user_id % 2] FROM memberships WHERE club_id = $2 ORDER BY id`,
    [event.id, event.clubId],
  );
}
