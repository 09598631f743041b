import type { Locale } from '@derkenar/contract';
import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  type Params,
} from '../../../core/query';

export interface MailRecipient {
  id: string;
  email: string;
  locale: Locale;
}

export const findMailRecipient = defineOptionalRowQuery(({ userId }: Params<{ userId: string }>) =>
  db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.id')
    .select(['accounts.id', 'accounts.email', sql<Locale>`accounts.locale`.as('locale')])
    .where('accounts.id', '=', userId)
    .where('users.status', '<>', 'deleted'),
);

/** Locks the reader's row until the transaction ends, so that two workers cannot both send. */
export const lockEmailSummary = defineRowQuery(({ userId }: Params<{ userId: string }>) =>
  db
    .insertInto('email_summaries')
    .values({ user_id: userId })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returning(['last_sent_at as lastSentAt', sql<string>`now()`.as('now')]),
);

export const markEmailSummarySent = defineQuery(({ userId }: Params<{ userId: string }>) =>
  db
    .updateTable('email_summaries')
    .set({ last_sent_at: sql`now()` })
    .where('user_id', '=', userId),
);

/** An existing row keeps the earlier time. Its lock keeps the job from starting before this commit. */
export const insertScheduledSummaries = defineQuery(
  ({ userIds, delaySeconds }: Params<{ userIds: string[]; delaySeconds: number }>) => sql`
    insert into scheduled_email_summaries (user_id, due_at)
    select user_id, now() + make_interval(secs => ${delaySeconds})
    from unnest(${userIds}::bigint[]) as user_id order by user_id
    on conflict (user_id) do update set due_at = excluded.due_at
      where excluded.due_at < scheduled_email_summaries.due_at`,
);

export const deleteDueSummaries = defineQuery(
  ({ limit }: Params<{ limit: number }>) => sql<{ userId: string }>`
    delete from scheduled_email_summaries where user_id = any(array(
      select user_id from scheduled_email_summaries where due_at <= now()
      limit ${limit} for update skip locked
    ))
    returning user_id as "userId"`,
);
