import type { Locale } from '@derkenar/contract';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Identity } from '../../../adapters/identityProviders';
import type { ServerContext } from '../../../core/context';
import type { Transaction } from '../../../core/database';
import { RequestError } from '../../../core/errors';
import { computeKeyedHash } from '../../../core/secrets';
import { getOrCreateAccount } from '../../users/accounts';
import { deleteIdentity, findLinkedAccount, selectIdentities, upsertIdentity } from './queries';

function deriveEncryptionKey({ config }: ServerContext): Buffer {
  return computeKeyedHash(config.secretKey, 'refresh token encryption');
}

function encryptToken(context: ServerContext, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(context));
}

async function decryptToken(
  context: ServerContext,
  encryptedToken: string,
): Promise<string | null> {
  try {
    const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(context));
    return new TextDecoder().decode(plaintext);
  } catch (error) {
    context.logger.warn({ err: error }, 'refresh token was not encrypted with this SECRET_KEY');
    return null;
  }
}

/**
 * Returns the id of the identity's account. A new identity is linked by its verified address, at
 * the callback and not at the exchange, because Apple may send the address only once.
 */
export async function linkIdentity(
  context: ServerContext,
  transaction: Transaction,
  identity: Identity,
  locale: Locale,
): Promise<string> {
  const { issuer, subject, verifiedEmail, refreshToken } = identity;
  const encryptedRefreshToken = refreshToken ? await encryptToken(context, refreshToken) : null;
  const linkedAccount = await findLinkedAccount(transaction, { issuer, subject });
  const email = linkedAccount?.email ?? verifiedEmail;
  if (!email) throw new RequestError('email_not_verified');
  const account = await getOrCreateAccount(context.config, transaction, { email, locale });
  transaction.deferResult(
    upsertIdentity(transaction, { issuer, subject, accountId: account.id, encryptedRefreshToken }),
  );
  return account.id;
}

/**
 * Revokes an account's grants at their providers and removes its identities, for account deletion.
 * It rejects when a provider fails and keeps that identity, so call it from a job.
 */
export async function revokeIdentities(context: ServerContext, accountId: string): Promise<void> {
  const { database, identityProviders } = context;
  for (const { issuer, subject, encryptedRefreshToken } of await selectIdentities(database, {
    accountId,
  })) {
    const provider = identityProviders.providers.find(candidate => candidate.issuer === issuer);
    const refreshToken =
      encryptedRefreshToken && (await decryptToken(context, encryptedRefreshToken));
    if (refreshToken) await provider?.revokeRefreshToken(refreshToken);
    await deleteIdentity(database, { issuer, subject });
  }
}
