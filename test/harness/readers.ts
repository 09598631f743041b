import { randomBytes, randomInt } from 'node:crypto';
import { bookRoutes, userRoutes, type CurrentUser, type ProfileInput } from '@derkenar/contract';
import { signInWithoutCode } from '@derkenar/dev-server/devTools/testLogins';
import { readSampleReaders } from '@derkenar/dev-server/seed/sampleData';
import { createApiClient } from '@derkenar/server/testing/apiClient';
import type { AppServer } from './appServer';

/** A signed-in reader with a typed API client. `openApp` takes one. */
export type Reader = ReturnType<typeof buildReader>;

function buildReader(server: AppServer, token: string, user: CurrentUser) {
  const client = createApiClient(server.app, token);

  /** Returns the first search result for a title or an ISBN. */
  async function findBook(query: string) {
    const { items } = await client.call(bookRoutes.searchBooks, { query: { q: query } });
    if (!items[0]) throw new Error(`No book matches query "${query}"`);
    return items[0];
  }

  const { id, handle, displayName, email } = user;
  return { ...client, findBook, token, user, id, handle, displayName, email };
}

function createEmailAddress() {
  return `${randomBytes(6).toString('hex')}@example.com`;
}

/** Signs in to a new account, which has no profile yet. */
export function createAccount(server: AppServer) {
  return signInWithoutCode(server.context, createEmailAddress());
}

export async function createReader(server: AppServer, profile: Partial<ProfileInput> = {}) {
  const { token } = await createAccount(server);
  // Random letters could spell a prohibited term.
  const suffix = randomInt(1e7, 1e8);
  const defaults = { handle: `okur_${suffix}`, displayName: `Okur ${suffix}`, city: 'İstanbul' };
  const user = await createApiClient(server.app, token).call(userRoutes.saveProfile, {
    body: { ...defaults, ageBand: 'adult', acceptsRules: true, ...profile },
  });
  return buildReader(server, token, user);
}

export async function signInSampleReader(server: AppServer, handle: string) {
  const email = readSampleReaders().find(reader => reader.handle === handle)?.email;
  if (!email) throw new Error(`readers.json has no handle "${handle}"`);
  const { token, user } = await signInWithoutCode(server.context, email);
  return buildReader(server, token, user!);
}
