import pg from 'pg';
import { expect, test } from 'vitest';
import { diagnosePostgresError } from './diagnostics';

const location = { host: '/tmp', port: 5433, role: 'ayşe k', databaseName: 'derkenar_dev' };

/** The codes and routines are those that PostgreSQL 15 sends. */
function createDatabaseError(code: string, routine: string) {
  return Object.assign(new pg.DatabaseError('translated text', 0, 'error'), { code, routine });
}

test.each([
  [
    'a missing role',
    createDatabaseError('28000', 'InitializeSessionUserId'),
    `createuser -p 5433 --createdb 'ayşe k'`,
  ],
  [
    'failed peer authentication',
    createDatabaseError('28000', 'auth_failed'),
    'DATABASE_URL=postgres://ay%C5%9Fe%20k:PASSWORD@localhost:5433/derkenar_dev',
  ],
  ['a wrong password', createDatabaseError('28P01', 'auth_failed'), 'PGPASSWORD'],
  [
    'a missing password',
    new Error('SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string'),
    'PGPASSWORD',
  ],
  [
    'a missing CREATEDB right',
    createDatabaseError('42501', 'createdb'),
    `psql -p 5433 -d postgres -c 'ALTER ROLE "ayşe k" CREATEDB'`,
  ],
  [
    'a database of another role',
    new Error('Migration failed', { cause: createDatabaseError('42501', 'aclcheck_error') }),
    `'ALTER DATABASE "derkenar_dev" OWNER TO "ayşe k"'`,
  ],
])('gives the fix for %s in two lines', (_description, error, expectedFix) => {
  const diagnosis = diagnosePostgresError(error, location);
  expect(diagnosis).toContain(expectedFix);
  expect(diagnosis?.split('\n')).toHaveLength(2);
});

test('returns null for an error that is not a set-up fault', () => {
  expect(
    diagnosePostgresError(createDatabaseError('42601', 'scanner_yyerror'), location),
  ).toBeNull();
});
