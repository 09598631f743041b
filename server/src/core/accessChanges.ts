import { sql } from 'kysely';
import { defineQuery } from './query';

export const ACCESS_CHANGE_CHANNEL = 'access_changed';

/** Has every meeting host check its participants again, once the transaction commits. */
export const signalAccessChange = defineQuery(
  () => sql`select pg_notify(${ACCESS_CHANGE_CHANNEL}, '')`,
);
