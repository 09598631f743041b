import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { spawnExpo } from '@derkenar/dev-server/expo';
import { OperatorError } from '@derkenar/server/core/errors';
import { REPOSITORY_DIRECTORY } from '../support/paths';

const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/web-export');
const MAX_UNUSED_MS = 60 * 60 * 1000;
const INPUT_PATHS = [
  'package-lock.json',
  'contract/src',
  'app/assets',
  'app/src',
  'dev/app/app.config.ts',
  'dev/app/index.ts',
  'dev/app/metro.config.js',
  'dev/app/package.json',
  'dev/app/src',
];

function listFiles(inputPath: string): string[] {
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath).flatMap(name => listFiles(path.join(inputPath, name)));
}

function hashInputs() {
  const digest = createHash('sha256');
  const filePaths = INPUT_PATHS.flatMap(input => listFiles(path.join(REPOSITORY_DIRECTORY, input)));
  for (const filePath of filePaths.filter(name => !/\.test\.tsx?$/.test(name)).sort()) {
    digest.update(`${filePath}\0`).update(readFileSync(filePath));
  }
  return digest.digest('hex').slice(0, 16);
}

async function exportApp(outputDirectory: string, isMinified: boolean) {
  const child = spawnExpo(
    [
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      ...(isMinified ? [] : ['--no-minify']),
    ],
    // Without PUBLIC_URL the app calls the origin of its page, so one export serves every worker.
    { PUBLIC_URL: '', DEV_TOOLS_URL: '' },
  );
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0 || !existsSync(path.join(outputDirectory, 'index.html'))) {
    throw new OperatorError(`expo export failed:\n${stdout}${stderr}`);
  }
}

async function buildCachedExport(isMinified: boolean) {
  const inputHash = hashInputs();
  const exportDirectory = path.join(
    CACHE_DIRECTORY,
    isMinified ? `${inputHash}-minified` : inputHash,
  );
  if (existsSync(exportDirectory)) return exportDirectory;

  console.log('Exporting dev/app for the browser…');
  const stagingDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'staging-'));
  await exportApp(stagingDirectory, isMinified);
  // A file that changed during the export makes it unfit for the cache entry of either hash.
  if (hashInputs() !== inputHash) return stagingDirectory;
  try {
    await rename(stagingDirectory, exportDirectory);
  } catch (error) {
    // A concurrent run can publish the same export first.
    if (!existsSync(exportDirectory)) throw error;
    await rm(stagingDirectory, { recursive: true });
  }
  return exportDirectory;
}

async function pruneUnusedExports() {
  for (const name of await readdir(CACHE_DIRECTORY)) {
    const directory = path.join(CACHE_DIRECTORY, name);
    const lastUsedMs = statSync(directory, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - lastUsedMs > MAX_UNUSED_MS)
      await rm(directory, { recursive: true, force: true });
  }
}

/** Returns `WEB_EXPORT_DIRECTORY`, or the directory of a web export of the current source. */
export async function prepareWebExport(isMinified = false) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const directory = path.resolve(
    process.env.WEB_EXPORT_DIRECTORY || (await buildCachedExport(isMinified)),
  );
  if (!existsSync(path.join(directory, 'index.html'))) {
    throw new OperatorError(`WEB_EXPORT_DIRECTORY must hold index.html, received "${directory}"`);
  }
  await utimes(directory, new Date(), new Date());
  await pruneUnusedExports();
  console.log(`WEB_EXPORT_DIRECTORY=${path.relative('.', directory)}`);
  return directory;
}
