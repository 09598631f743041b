import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import manifest from '../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    'src/mediaProcess.ts',
    'src/commands/importCatalog.ts',
    'src/commands/importCatalogWorker.ts',
    'src/commands/grantModerator.ts',
    'src/commands/copyPhotos.ts',
    'src/commands/checkProhibitedTerms.ts',
  ],
  outdir: 'dist',
  outbase: 'src',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Workspaces are TypeScript source, so they are bundled. Other packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter(name => !name.startsWith('@derkenar/')),
});
