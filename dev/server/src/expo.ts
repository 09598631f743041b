import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@derkenar/server/core/config';
import { LOOPBACK_ADDRESS } from './environment';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../app/', import.meta.url));
const POLL_INTERVAL_MS = 200;
const ROUTINE_OUTPUT_PATTERNS = [
  /^\s*$|[░▓]/,
  /^(Starting|Waiting on|Logs for your project|Networking has been disabled|Skipping dependency)/,
  // What React and React Native for Web log at each page load.
  /React DevTools|Running application|"rootTag"|Development-level warn|Performance optimizations/,
];

/** Runs the Expo CLI for dev/app, without a network or a desktop. */
export function spawnExpo(
  cliArguments: string[],
  environment: Environment,
): ChildProcessByStdio<null, Readable, Readable> {
  const cliPath = createRequire(PROJECT_DIRECTORY).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}

interface ExpoOptions {
  port: number;
  /** The address at which a phone reaches this machine. Null listens on loopback only. */
  lanAddress: string | null;
  apiUrl: string;
  devToolsUrl: string;
}

interface ExpoServer {
  /** Resolves to true once Metro answers, or to false if Expo exits first. */
  ready: Promise<boolean>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export async function startExpo(options: ExpoOptions): Promise<ExpoServer> {
  const { port, lanAddress, apiUrl, devToolsUrl } = options;
  // The web bundle inlines both URLs, and Metro's cache in TMPDIR is not keyed by them.
  const cacheKey = hash('sha256', [PROJECT_DIRECTORY, apiUrl, devToolsUrl].join()).slice(0, 12);
  const cacheDirectory = path.join(tmpdir(), `derkenar-metro-${cacheKey}`);
  await mkdir(cacheDirectory, { recursive: true, mode: 0o700 });

  const child = spawnExpo(
    ['start', '--go', '--port', String(port), lanAddress ? '--lan' : '--localhost'],
    {
      PUBLIC_URL: apiUrl,
      DEV_TOOLS_URL: devToolsUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? undefined,
      TMPDIR: cacheDirectory,
    },
  );
  process.once('exit', () => child.kill());
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      if (!ROUTINE_OUTPUT_PATTERNS.some(pattern => pattern.test(line)))
        console.log(`[expo] ${line}`);
    });
  }
  const exited = once(child, 'exit');

  async function waitUntilReady(): Promise<boolean> {
    while (child.exitCode === null && child.signalCode === null) {
      const response = await fetch(`http://${LOOPBACK_ADDRESS}:${port}/status`).catch(() => null);
      if (response?.ok) return true;
      await setTimeout(POLL_INTERVAL_MS);
    }
    return false;
  }

  return {
    ready: waitUntilReady(),
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
