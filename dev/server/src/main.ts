import { OperatorError } from '@derkenar/server/core/errors';
import { runCommand } from '@derkenar/server/core/runCommand';
import { buildDevTools } from './devTools/buildDevTools';
import { listTestLogins } from './devTools/testLogins';
import { LOOPBACK_ADDRESS } from './environment';
import { startExpo } from './expo';
import { findLanAddress } from './lanAddress';
import { readAvailablePorts } from './ports';
import { prepareDatabase } from './postgres/databases';
import { getDevelopmentDatabaseUrl } from './postgres/location';
import { printSummary } from './printSummary';
import { seedDatabase } from './seed/seedDatabase';
import { startBackend } from './startBackend';

function parseArguments(cliArguments: string[]): { isLan: boolean } {
  const unknownArgument = cliArguments.find(argument => argument !== '--lan');
  if (unknownArgument) {
    throw new OperatorError(`Unknown argument "${unknownArgument}". Usage: npm run dev [-- --lan]`);
  }
  return { isLan: cliArguments.includes('--lan') };
}

function waitForStopSignal(): Promise<'signal'> {
  return new Promise(resolve => {
    // The listeners stay: Ctrl-C arrives twice, from the terminal and from npm.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => resolve('signal'));
  });
}

runCommand(async () => {
  const { isLan } = parseArguments(process.argv.slice(2));
  const lanAddress = isLan ? findLanAddress(process.env) : null;
  const host = lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const publicHost = lanAddress ?? LOOPBACK_ADDRESS;
  const ports = await readAvailablePorts(host, process.env);
  const appUrl = `http://${LOOPBACK_ADDRESS}:${ports.APP_PORT}`;
  const apiUrl = `http://${publicHost}:${ports.PORT}`;
  const devToolsUrl = `http://${publicHost}:${ports.DEV_TOOLS_PORT}`;
  const expoGoUrl = lanAddress && `exp://${lanAddress}:${ports.APP_PORT}`;
  const appOrigins = [...new Set([LOOPBACK_ADDRESS, 'localhost', publicHost])].map(
    hostname => `http://${hostname}:${ports.APP_PORT}`,
  );

  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);
  console.log('Starting Derkenar…');
  if (await seedDatabase(databaseUrl)) console.log('Loaded the sample books and readers.');

  const backend = await startBackend({
    databaseUrl,
    host,
    ports: { api: ports.PORT, smtp: ports.DEV_SMTP_PORT, openId: ports.DEV_OPENID_PORT },
    publicUrl: apiUrl,
    corsOrigins: appOrigins,
    redirectUris: [
      ...appOrigins.map(origin => `${origin}/auth`),
      ...(expoGoUrl ? [`${expoGoUrl}/--/auth`] : []),
    ],
    environment: process.env,
  });
  const testLogins = await listTestLogins(backend.context.database);
  const devTools = await buildDevTools({
    context: backend.context,
    mails: backend.mails,
    appOrigins,
  });
  await devTools.listen({ host, port: ports.DEV_TOOLS_PORT });

  const stopSignal = waitForStopSignal();
  const expo = await startExpo({ port: ports.APP_PORT, lanAddress, apiUrl, devToolsUrl });
  if ((await Promise.race([stopSignal, expo.ready])) === true) {
    printSummary({ appUrl, devToolsUrl, apiUrl, expoGoUrl, testLogins });
  }

  await Promise.race([stopSignal, expo.exited]);
  await Promise.all([expo.stop(), devTools.close(), backend.stop()]);
  // Ctrl-C also reaches Expo, which can exit before this process handles the signal.
  if ((await Promise.race([stopSignal, expo.exited])) !== 'signal') {
    throw new OperatorError('Expo exited unexpectedly; its output is above.');
  }
});
