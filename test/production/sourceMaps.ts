import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the path and the `sources` of each source map under `directory`. */
export function readSourceMaps(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.map'))
    .map(name => {
      const mapPath = path.join(directory, name);
      return { mapPath, sources: JSON.parse(readFileSync(mapPath, 'utf8')).sources as string[] };
    });
}

/** `sourcePath` is relative to the repository. */
export function isDevelopmentSource(sourcePath: string) {
  if (/node_modules\/(?!@derkenar\/)/.test(sourcePath)) return false;
  return /^(dev|test|bench)\/|@derkenar\/(dev-|test|bench)|\/testing\/|\.test\.tsx?$/.test(
    sourcePath,
  );
}
