import { emailSchema } from '@derkenar/contract';
import { readDatabaseUrl } from '../core/config';
import { withClient } from '../core/connection';
import { OperatorError } from '../core/errors';
import { migrateDatabase } from '../core/migrate';
import { runCommand } from '../core/runCommand';
import { grantModeratorRole } from '../domains/users/accountStatus';

runCommand(async () => {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (!email || process.argv.length > 3)
    throw new OperatorError('Usage: npm run moderator:grant -- EMAIL');
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const user = await withClient(databaseUrl, client => grantModeratorRole(client, { email }));
  if (!user)
    throw new OperatorError(
      `No account with a profile has EMAIL "${email}"; sign in and finish profile setup first`,
    );
  console.log(`@${user.handle} is now a moderator`);
});
