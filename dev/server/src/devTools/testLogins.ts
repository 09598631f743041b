import type { SignInResult } from '@derkenar/contract';
import type { ServerContext } from '@derkenar/server/core/context';
import type { Database } from '@derkenar/server/core/database';
import { createSession } from '@derkenar/server/domains/auth/sessions';
import { readSampleReaders } from '../seed/sampleData';

export interface TestLogin {
  email: string;
  displayName: string;
  handle: string;
}

/** Lists the test logins that exist. A database that was never seeded has none. */
export async function listTestLogins(database: Database): Promise<TestLogin[]> {
  const { rows } = await database.query({
    text: `SELECT email, display_name AS "displayName", handle
           FROM accounts JOIN users USING (id)
           WHERE email = ANY ($1) AND status <> 'deleted'
           ORDER BY id`,
    values: [readSampleReaders().flatMap(reader => (reader.isTestLogin ? reader.email : []))],
  });
  return rows as TestLogin[];
}

/** Starts a session without a mailed code. A new `email` gives an account without a profile. */
export function signInWithoutCode(context: ServerContext, email: string): Promise<SignInResult> {
  return context.database.runTransaction(transaction =>
    createSession(context, transaction, { email, locale: 'tr' }),
  );
}
