import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MEETING_PAGE_PATH } from '@derkenar/contract';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { startBackend } from '@derkenar/dev-server/startBackend';
import { UNSUBSCRIBE_PATH } from '@derkenar/server/domains/notifications/emailSummary/unsubscribeToken';
import sirv from 'sirv';
import type { Cluster } from '../cluster/startCluster';

/** An empty page, for writing to the origin's storage before the app starts. */
export const BLANK_PAGE_PATH = '/blank.html';

/** The pages that the API renders. Every other navigation opens the app, as a phone does. */
const API_PAGE_PREFIXES = ['/auth/', MEETING_PAGE_PATH, UNSUBSCRIBE_PATH];

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/**
 * Serves the web export and a real API, on its own database, from one origin. With
 * `cluster`, its instances serve the pages' requests, and this process only sets data up.
 */
export async function startAppServer(
  exportDirectory: string,
  templateDatabaseName: string | undefined,
  cluster?: Cluster,
) {
  const indexPage = await readFile(path.join(exportDirectory, 'index.html'));
  const gateway = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(gateway, 'listening');
  const url = `http://${LOOPBACK_ADDRESS}:${(gateway.address() as AddressInfo).port}`;

  const database = await createTemporaryDatabase(templateDatabaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'derkenar-media-'));
  const removeData = () => Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
  const backend = await startBackend({
    databaseUrl: database.url,
    host: LOOPBACK_ADDRESS,
    ports: { api: 0, smtp: 0, openId: 0 },
    publicUrl: url,
    // Lets the app frame the meeting page.
    corsOrigins: [url],
    redirectUris: [`${url}/auth`],
    environment: {
      ...cluster?.environment,
      MEDIA_DIRECTORY: mediaDirectory,
      DATABASE_POOL_SIZE: '4',
      LOG_LEVEL: 'error',
    },
  }).catch(async error => {
    await removeData();
    throw error;
  });

  await cluster?.startInstances({ ...backend.environment, PUBLIC_URL: url });
  const { forwardRequest, forwardUpgrade } = cluster ?? {
    forwardRequest: (...request) => backend.app.server.emit('request', ...request),
    forwardUpgrade: (...upgrade) => backend.app.server.emit('upgrade', ...upgrade),
  };
  const serveExport = sirv(exportDirectory, { maxAge: 3600, immutable: true });
  gateway.on('upgrade', forwardUpgrade);
  gateway.on('request', (request, response) => {
    const isNavigation = request.headers['sec-fetch-mode'] === 'navigate';
    if (isNavigation && !API_PAGE_PREFIXES.some(prefix => request.url?.startsWith(prefix))) {
      response.writeHead(200, { 'content-type': 'text/html', 'cache-control': 'no-store' });
      response.end(request.url === BLANK_PAGE_PATH ? '<!doctype html>' : indexPage);
    } else {
      serveExport(request, response, () => void forwardRequest(request, response));
    }
  });

  return {
    ...backend,
    url,
    /** The API alone, where `/open/…` gives the page that a reader without the app sees. */
    apiUrl: backend.app.listeningOrigin,
    databaseUrl: database.url,
    async runSql(text: string, values: unknown[] = []) {
      return (await backend.context.database.query({ text, values })).rows;
    },
    async stop() {
      gateway.close().closeAllConnections();
      await backend.stop().finally(removeData);
    },
  };
}
