import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startScript } from '../support/npmScript';
import { isDevelopmentSource, readSourceMaps } from './sourceMaps';

const EXPORT_TIMEOUT_MS = 15 * 60 * 1000;
const MAX_BYTECODE_BYTES = 7_500_000;
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'derkenar-export-'));

beforeAll(async () => {
  const { exitCode, output } = await startScript(
    'export:app',
    { PUBLIC_URL: 'https://derkenar.example', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ['--output-dir', outputDirectory],
  ).result;
  expect(exitCode, output).toBe(0);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

test.each(['ios', 'android'])('the %s bundle holds nothing from dev/ or test/', platform => {
  const sourcePaths = readSourceMaps(path.join(outputDirectory, '_expo/static/js', platform))
    .flatMap(({ sources }) => sources)
    .map(source => source.replace(/^\//, ''));
  expect(sourcePaths).toContain('app/src/App.tsx');
  expect(sourcePaths).toContain('contract/src/index.ts');
  expect(sourcePaths.filter(isDevelopmentSource)).toEqual([]);
});

// `export:app` makes no bytecode on Arm Linux, for which Hermes ships no compiler.
test.skipIf(process.platform === 'linux' && process.arch === 'arm64').each(['ios', 'android'])(
  'the %s bytecode is within MAX_BYTECODE_BYTES',
  async platform => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const fileName = (await readdir(directory)).find(name => name.endsWith('.hbc'))!;
    const { size } = await stat(path.join(directory, fileName));
    expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  },
);
