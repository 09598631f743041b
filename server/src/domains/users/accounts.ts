import type { Locale } from '@derkenar/contract';
import { db, defineQuery, defineRowQuery, type Params } from '../../core/query';

/** Returns the account of a verified address, creating it at the first sign-in. */
export const upsertAccount = defineRowQuery(
  ({ email, locale }: Params<{ email: string; locale: Locale }>) =>
    db
      .insertInto('accounts')
      .values({ email, locale })
      .onConflict(conflict => conflict.column('email').doUpdateSet({ locale }))
      .returning(builder => [
        'id',
        builder
          .selectFrom('users')
          .select('status')
          .whereRef('users.id', '=', 'accounts.id')
          .as('profileStatus'),
      ]),
);

export const updateAccountLocale = defineQuery(
  ({ id, locale }: Params<{ id: string; locale: Locale }>) =>
    db.updateTable('accounts').set({ locale }).where('id', '=', id),
);

export const lockAccount = defineQuery(({ id }: Params<{ id: string }>) =>
  db.selectFrom('accounts').select('id').where('id', '=', id).forNoKeyUpdate(),
);
