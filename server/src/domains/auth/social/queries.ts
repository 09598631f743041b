import type { Locale } from '@derkenar/contract';
import { sql } from 'kysely';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../../../core/query';

const now = sql<string>`now()`;

export interface AuthorizationRequest {
  providerId: string;
  /** The app's PKCE challenge. */
  codeChallenge: string;
  redirectUri: string;
  locale: Locale;
}

export const insertAuthorizationRequest = defineQuery(
  (params: Params<AuthorizationRequest & { stateHash: Buffer }>) =>
    db.insertInto('authorization_requests').values({
      state_hash: params.stateHash,
      provider_id: params.providerId,
      code_challenge: params.codeChallenge,
      redirect_uri: params.redirectUri,
      locale: params.locale,
      expires_at: sql`now() + interval '15 minutes'`,
    }),
);

export const consumeAuthorizationRequest = defineOptionalRowQuery(
  ({ stateHash, providerId }: Params<{ stateHash: Buffer; providerId: string }>) =>
    db
      .deleteFrom('authorization_requests')
      .where('state_hash', '=', stateHash)
      .where('provider_id', '=', providerId)
      .returning([
        'code_challenge as codeChallenge',
        'redirect_uri as redirectUri',
        sql<Locale>`locale`.as('locale'),
        sql<boolean>`expires_at <= now()`.as('isExpired'),
      ]),
);

export const deleteExpiredAuthorizationRequests = defineQuery(() =>
  db.deleteFrom('authorization_requests').where('expires_at', '<', now),
);

interface ExchangeCode {
  codeHash: Buffer;
  codeChallenge: string;
}

export const insertExchangeCode = defineQuery(
  (params: Params<ExchangeCode & { accountId: string }>) =>
    db.insertInto('exchange_codes').values({
      code_hash: params.codeHash,
      code_challenge: params.codeChallenge,
      account_id: params.accountId,
      expires_at: sql`now() + interval '2 minutes'`,
    }),
);

export const consumeExchangeCode = defineOptionalRowQuery(
  ({ codeHash, codeChallenge }: Params<ExchangeCode>) =>
    db
      .deleteFrom('exchange_codes')
      .using('accounts')
      .whereRef('accounts.id', '=', 'account_id')
      .where('code_hash', '=', codeHash)
      .where('code_challenge', '=', codeChallenge)
      .where('expires_at', '>', now)
      .returning('accounts.email'),
);

export const deleteExpiredExchangeCodes = defineQuery(() =>
  db.deleteFrom('exchange_codes').where('expires_at', '<', now),
);

interface IdentityKey {
  issuer: string;
  subject: string;
}

export const findLinkedAccount = defineOptionalRowQuery(
  ({ issuer, subject }: Params<IdentityKey>) =>
    db
      .selectFrom('identities')
      .innerJoin('accounts', 'accounts.id', 'account_id')
      .select('accounts.email')
      .where('issuer', '=', issuer)
      .where('subject', '=', subject),
);

export const upsertIdentity = defineQuery(
  (params: Params<IdentityKey & { accountId: string; encryptedRefreshToken: string | null }>) =>
    db
      .insertInto('identities')
      .values({
        issuer: params.issuer,
        subject: params.subject,
        account_id: params.accountId,
        encrypted_refresh_token: params.encryptedRefreshToken,
      })
      .onConflict(conflict =>
        conflict.columns(['issuer', 'subject']).doUpdateSet({
          encrypted_refresh_token: sql`coalesce(excluded.encrypted_refresh_token, identities.encrypted_refresh_token)`,
        }),
      ),
);

export const selectIdentities = defineQuery(({ accountId }: Params<{ accountId: string }>) =>
  db
    .selectFrom('identities')
    .select(['issuer', 'subject', 'encrypted_refresh_token as encryptedRefreshToken'])
    .where('account_id', '=', accountId),
);

export const deleteIdentity = defineQuery(({ issuer, subject }: Params<IdentityKey>) =>
  db.deleteFrom('identities').where('issuer', '=', issuer).where('subject', '=', subject),
);
