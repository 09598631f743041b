import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

// A running server must never read half a file.
async function replaceFile(filePath: string, contents: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

/** Writes the page to meeting/dist, from which the server serves it. */
export async function buildMeetingPage(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['src/index.html', 'src/main.ts', 'src/style.css'],
    outdir: 'dist',
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['safari15', 'chrome100', 'firefox115'],
    loader: { '.html': 'copy', '.woff': 'file', '.woff2': 'file' },
    write: false,
  });
  for (const file of outputFiles) {
    await replaceFile(file.path, file.contents);
    if (/\.(js|css)$/.test(file.path))
      await replaceFile(`${file.path}.gz`, gzipSync(file.contents));
  }
}
