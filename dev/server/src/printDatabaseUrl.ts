import { runCommand } from '@derkenar/server/core/runCommand';
import { getDevelopmentDatabaseUrl } from './postgres/location';

runCommand(async () => console.log(getDevelopmentDatabaseUrl()));
