import type { DB } from '@derkenar/server/core/databaseTypes.generated';
import { pendingFanoutsJob } from '@derkenar/server/workflows/clubs/jobs';
import type { SeedState } from './seedState';

export const MINUTES_PER_DAY = 24 * 60;

export interface TimelineEvent {
  minutesAgo: number;
  run(): Promise<unknown>;
}

const BACKDATED_COLUMNS = {
  accounts: ['created_at'],
  users: ['created_at', 'rules_accepted_at'],
  follows: ['created_at'],
  shelf_items: ['created_at', 'updated_at', 'rated_at'],
  posts: ['published_at'],
  likes: ['created_at'],
  comments: ['created_at'],
  notifications: ['created_at'],
  clubs: ['created_at'],
  memberships: ['updated_at'],
  conversations: ['created_at'],
  messages: ['sent_at'],
  moderation_cases: ['created_at'],
  reports: ['created_at'],
  report_snapshots: ['created_at'],
} satisfies { [Table in keyof DB]?: (keyof DB[Table])[] };

// now() is the start of the transaction, and the columns round it to a millisecond.
const IS_NEW = `>= now() - interval '1 millisecond'`;

function buildBackdateStatement(): string {
  const updates = Object.entries(BACKDATED_COLUMNS).map(([table, columns]) => {
    const assignments = columns.map(
      column =>
        `${column} = CASE WHEN ${column} ${IS_NEW} THEN now() - $1 * interval '1 minute' ELSE ${column} END`,
    );
    return `backdated_${table} AS (UPDATE ${table} SET ${assignments.join()} WHERE greatest(${columns.join()}) ${IS_NEW})`;
  });
  return `WITH ${updates.join()} SELECT`;
}

/** Runs `events` oldest first, so that ids sort by time, and backdates the rows that each writes. */
export async function replayTimeline(
  { context, transaction }: SeedState,
  events: TimelineEvent[],
): Promise<void> {
  const text = buildBackdateStatement();
  for (const event of events.toSorted((left, right) => right.minutesAgo - left.minutesAgo)) {
    await event.run();
    await pendingFanoutsJob.run(context);
    await transaction.query({ name: 'backdate', text, values: [event.minutesAgo] });
  }
}
