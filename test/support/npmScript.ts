import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Environment } from '@derkenar/server/core/config';
import { REPOSITORY_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 100;

/** Starts a root npm script as a user would, with `environment` over this process's own. */
export function startScript(
  name: string,
  environment: Environment = {},
  cliArguments: string[] = [],
) {
  return startProcess('npm', ['run', '--silent', name, '--', ...cliArguments], environment);
}

/** Starts `program` in the repository's root, and collects its output. */
export function startProcess(program: string, cliArguments: string[], environment: Environment) {
  const child = spawn(program, cliArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    // Vitest sets NODE_ENV=test.
    env: { ...process.env, NODE_ENV: undefined, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output: output.trim() }));
  return {
    pid: child.pid,
    result,
    /** Returns the output once it holds `expectedText`, and throws if the script exits first. */
    async waitForOutput(expectedText: string) {
      while (!output.includes(expectedText)) {
        const exit = await Promise.race([result, setTimeout(POLL_INTERVAL_MS)]);
        if (exit)
          throw new Error(`${child.spawnargs.join(' ')} exited with ${exit.exitCode}:\n${output}`);
      }
      return output;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return result;
    },
  };
}
