import type { Locale } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Config } from '../../core/config';
import type { Transaction } from '../../core/database';
import { RequestError } from '../../core/errors';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  type Params,
} from '../../core/query';
import { computeKeyedHash } from '../../core/secrets';

const upsertAccount = defineRowQuery(
  ({ email, locale }: Params<{ email: string; locale: Locale }>) =>
    db
      .insertInto('accounts')
      .values({ email, locale })
      .onConflict(conflict => conflict.column('email').doUpdateSet({ locale }))
      .returning([
        'id',
        'deleted_at as deletedAt',
        sql<boolean>`exists (select from users where users.id = accounts.id)`.as('hasProfile'),
      ]),
);

export const updateAccountLocale = defineQuery(
  ({ id, locale }: Params<{ id: string; locale: Locale }>) =>
    db.updateTable('accounts').set({ locale }).where('id', '=', id),
);

export const lockAccount = defineQuery(({ id }: Params<{ id: string }>) =>
  db.selectFrom('accounts').select('id').where('id', '=', id).forNoKeyUpdate(),
);

const findRefusedAddress = defineOptionalRowQuery(({ emailHash }: Params<{ emailHash: Buffer }>) =>
  db.selectFrom('refused_addresses').selectAll().where('email_hash', '=', emailHash),
);

const insertRefusedAddress = defineQuery(({ emailHash }: Params<{ emailHash: Buffer }>) =>
  db
    .insertInto('refused_addresses')
    .values({ email_hash: emailHash })
    .onConflict(conflict => conflict.doNothing()),
);

function hashEmailAddress({ secretKey }: Config, email: string): { emailHash: Buffer } {
  return { emailHash: computeKeyedHash(secretKey, 'refused address', email) };
}

/** Keeps the address of a suspended account from starting a new one after its purge. */
export async function refuseAddress(
  config: Config,
  transaction: Transaction,
  email: string,
): Promise<void> {
  await insertRefusedAddress(transaction, hashEmailAddress(config, email));
}

/** Returns the account of a verified address, creating it at the first sign-in. */
export async function getOrCreateAccount(
  config: Config,
  transaction: Transaction,
  values: { email: string; locale: Locale },
): Promise<{ id: string; hasProfile: boolean }> {
  const account = await upsertAccount(transaction, values);
  if (
    account.deletedAt ||
    (await findRefusedAddress(transaction, hashEmailAddress(config, values.email)))
  ) {
    throw new RequestError('account_deleted');
  }
  return account;
}
