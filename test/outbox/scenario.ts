import { startFakeApi } from '@derkenar/dev-server/fakeApi/startFakeApi';
import { onTestFinished } from 'vitest';
import { createDevice } from './device';
import { createModelServer } from './modelServer';

/** With this timing, a failed entry is attempted again only after a reconnect or an edit. */
export const LONG_BACKOFF = { baseRetryDelayMs: 3_600_000, maxRetryDelayMs: 3_600_000 };

/** Starts a server and a device, and stops both when the test ends. */
export async function setUpScenario() {
  const server = createModelServer();
  const api = await startFakeApi(server.applyRequest);
  onTestFinished(api.close);
  const device = createDevice(api.url);
  const startProcess: typeof device.startProcess = async options => {
    const app = await device.startProcess(options);
    onTestFinished(app.killProcess);
    return app;
  };
  const listRequestLines = () => api.requests.map(request => request.line);
  return { ...device, api, server, startProcess, listRequestLines };
}
