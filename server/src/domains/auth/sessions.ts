import type { DeviceSession, Locale, Page, SignInResult } from '@derkenar/contract';
import { signalAccessChange } from '../../core/accessChanges';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { requireFound } from '../../core/errors';
import { readPage } from '../../core/pagination';
import { createToken, hashToken } from '../../core/secrets';
import type { Session } from '../../core/session';
import { getOrCreateAccount } from '../users/accounts';
import { getCurrentUser } from '../users/profiles/service';
import { deleteSession, insertSession, selectLiveSessions, selectSessionPage } from './queries';

export async function filterLiveSessions(executor: Executor, ids: string[]): Promise<string[]> {
  return (await selectLiveSessions(executor, { ids })).map(session => session.id);
}

interface SignInRequest {
  /** An address whose ownership the caller has verified, in `emailSchema`'s form. */
  email: string;
  locale: Locale;
  deviceName?: string;
}

/** Starts a session, creating the account at its first sign-in. */
export async function createSession(
  { config }: ServerContext,
  transaction: Transaction,
  { email, locale, deviceName }: SignInRequest,
): Promise<SignInResult> {
  const account = await getOrCreateAccount(config, transaction, { email, locale });
  const token = createToken();
  await insertSession(transaction, {
    accountId: account.id,
    tokenHash: hashToken(token),
    deviceName: deviceName || null,
  });
  return {
    token,
    user: account.hasProfile ? await getCurrentUser(transaction, account.id) : null,
  };
}

export function listSessions(
  { database }: ServerContext,
  session: Session,
  cursor: string | undefined,
): Promise<Page<DeviceSession>> {
  return readPage(cursor, beforeId =>
    selectSessionPage(database, { accountId: session.accountId, currentId: session.id, beforeId }),
  );
}

/** Revokes one of the caller's own sessions and closes its sockets. */
export async function revokeSession(
  { database, realtime }: ServerContext,
  session: Session,
  sessionId: string,
): Promise<void> {
  requireFound(await deleteSession(database, { id: sessionId, accountId: session.accountId }));
  realtime.disconnectSession(sessionId);
  await signalAccessChange(database);
}
