import type { SignInResult } from '@derkenar/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createSerialQueue } from '../../utils/serialQueue';
import type { SecureStorage } from '../platform/types';

const CREDENTIALS_KEY = 'credentials';

export interface Session extends SignInResult {
  /** The AsyncStorage key of `user`, which is too large for secure storage. */
  userKey: string;
}

/** One secure storage value, so that ending a session and queueing its revocation is atomic. */
interface Credentials {
  active: Pick<Session, 'token' | 'userKey'> | null;
  tokensToRevoke: string[];
}

const enqueueUpdate = createSerialQueue();

async function readCredentials(storage: SecureStorage): Promise<Credentials> {
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json ? (JSON.parse(json) as Credentials) : { active: null, tokensToRevoke: [] };
}

/** Runs read-modify-write cycles one at a time: a revocation can finish during a sign-in. */
function updateCredentials(
  storage: SecureStorage,
  applyChange: (credentials: Credentials) => Credentials,
): Promise<void> {
  return enqueueUpdate(async () =>
    storage.setItem(CREDENTIALS_KEY, JSON.stringify(applyChange(await readCredentials(storage)))),
  );
}

function replaceActiveCredentials(
  storage: SecureStorage,
  replacement: Credentials['active'],
): Promise<void> {
  return updateCredentials(storage, ({ active, tokensToRevoke }) => ({
    active: replacement,
    tokensToRevoke: active ? [...tokensToRevoke, active.token] : tokensToRevoke,
  }));
}

/** Returns the stored session, without a request to the server. */
export async function loadSession(storage: SecureStorage): Promise<Session | null> {
  const { active } = await readCredentials(storage);
  if (!active) return null;
  const userJson = await AsyncStorage.getItem(active.userKey);
  if (userJson) return { ...active, user: JSON.parse(userJson) as Session['user'] };

  // The iOS keychain survives a reinstall and AsyncStorage does not: this token is a leftover.
  await replaceActiveCredentials(storage, null);
  return null;
}

export function saveSessionUser({ userKey, user }: Session): Promise<void> {
  return AsyncStorage.setItem(userKey, JSON.stringify(user));
}

export async function createSession(
  storage: SecureStorage,
  { token, user }: SignInResult,
): Promise<Session> {
  const userKey = `session-user:${randomUUID()}`;
  const session = { token, userKey, user };
  await saveSessionUser(session);
  await replaceActiveCredentials(storage, { token, userKey });
  return session;
}

/** Removes the session from this device and queues its token for `revokeQueuedTokens`. */
export async function deleteSession(storage: SecureStorage, userKey: string): Promise<void> {
  // Either write alone stops `loadSession` from restoring the session.
  await Promise.all([replaceActiveCredentials(storage, null), AsyncStorage.removeItem(userKey)]);
}

/** A token stays queued until `revokeToken` resolves to true for it. */
export async function revokeQueuedTokens(
  storage: SecureStorage,
  revokeToken: (token: string) => Promise<boolean>,
): Promise<void> {
  const { tokensToRevoke } = await readCredentials(storage);
  for (const token of tokensToRevoke) {
    if (!(await revokeToken(token))) continue;
    await updateCredentials(storage, credentials => ({
      ...credentials,
      tokensToRevoke: credentials.tokensToRevoke.filter(queuedToken => queuedToken !== token),
    }));
  }
}
