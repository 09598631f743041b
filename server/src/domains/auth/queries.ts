import { SIGN_IN_CODE_TTL_MINUTES } from '@derkenar/contract';
import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../core/query';
import { isSessionLive, liveSessions } from '../../policy/authentication';

const MAX_WRONG_ATTEMPTS = 5;

const isCodeLive = sql<boolean>`(expires_at > now() and attempt_count < ${MAX_WRONG_ATTEMPTS})`;

interface CodeHashes {
  lookupHash: Buffer;
  codeHash: Buffer;
}

export const upsertSignInCode = defineQuery(({ lookupHash, codeHash }: Params<CodeHashes>) => {
  const columns = {
    code_hash: codeHash,
    attempt_count: 0,
    expires_at: sql<string>`now() + make_interval(mins => ${SIGN_IN_CODE_TTL_MINUTES})`,
  };
  return db
    .insertInto('sign_in_codes')
    .values({ ...columns, lookup_hash: lookupHash })
    .onConflict(conflict => conflict.column('lookup_hash').doUpdateSet(columns));
});

/** Counts a wrong attempt, or uses up every attempt on the right code, in one atomic step. */
export const attemptSignInCode = defineOptionalRowQuery(
  ({ lookupHash, codeHash }: Params<CodeHashes>) => {
    const isCorrect = sql<boolean>`code_hash = ${codeHash}`;
    return db
      .updateTable('sign_in_codes')
      .set({
        attempt_count: sql`case when ${isCorrect} then ${MAX_WRONG_ATTEMPTS} else attempt_count + 1 end`,
      })
      .where('lookup_hash', '=', lookupHash)
      .where(isCodeLive)
      .returning(isCorrect.as('isCorrect'));
  },
);

export const deleteExpiredSignInCodes = defineQuery(() =>
  db.deleteFrom('sign_in_codes').where(sql<boolean>`not ${isCodeLive}`),
);

export const insertSession = defineQuery(
  (params: Params<{ accountId: string; tokenHash: Buffer; deviceName: string | null }>) =>
    db.insertInto('sessions').values({
      account_id: params.accountId,
      token_hash: params.tokenHash,
      device_name: params.deviceName,
    }),
);

export const selectLiveSessions = defineQuery(({ ids }: Params<{ ids: string[] }>) =>
  liveSessions.select('sessions.id').where('sessions.id', '=', sql<string>`any(${ids})`),
);

export const selectSessionPage = defineQuery(
  (params: Params<{ accountId: string; currentId: string; beforeId: string }>) =>
    db
      .selectFrom('sessions')
      .select([
        'id',
        'id as cursorId',
        'device_name as deviceName',
        'created_at as createdAt',
        'last_used_at as lastUsedAt',
        sql<boolean>`id = ${params.currentId}`.as('isCurrent'),
      ])
      .where('account_id', '=', params.accountId)
      .where('id', '<', params.beforeId)
      .where(isSessionLive)
      .orderBy('sessions.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

export const deleteSession = defineOptionalRowQuery(
  ({ id, accountId }: Params<{ id: string; accountId: string }>) =>
    db
      .deleteFrom('sessions')
      .where('id', '=', id)
      .where('account_id', '=', accountId)
      .returning('id'),
);

export const deleteExpiredSessions = defineQuery(() =>
  db.deleteFrom('sessions').where(sql<boolean>`not ${isSessionLive}`),
);

export const deleteAccountSessions = defineQuery(({ accountId }: Params<{ accountId: string }>) =>
  db.deleteFrom('sessions').where('account_id', '=', accountId).returning('id'),
);
