import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../support/paths';

const DOMAINS = 'server/src/domains';

/** The importer, the imported module, and the rule that this breaks, if any. */
const IMPORTS = [
  ['contract/src/a', 'server/src/core/target', 'only-contract-is-shared'],
  ['app/src/a', 'dev/app/target', 'only-contract-is-shared'],
  ['server/src/main', 'dev/server/target', 'only-contract-is-shared'],
  ['server/src/a', 'server/testing/target', 'no-test-code'],
  ['app/src/services/a', 'app/src/hooks/target', 'app-layers'],
  ['app/src/hooks/a', 'app/src/screens/target', 'app-layers'],
  ['app/src/screens/a', 'app/src/hooks/target', null],
  ['app/src/services/b', 'contract/src/target', null],
  ['app/src/services/b.web', 'contract/src/target', 'no-platform-variant'],
  ['server/src/core/a', 'server/src/policy/target', 'server-layers'],
  ['server/src/policy/a', `${DOMAINS}/users/target`, 'server-layers'],
  [`${DOMAINS}/posts/a`, 'server/src/workflows/target', 'server-layers'],
  ['server/src/workflows/a', 'server/src/buildServer', 'server-layers'],
  [`${DOMAINS}/links/a`, `${DOMAINS}/users/target`, 'domain-layers'],
  [`${DOMAINS}/books/a`, `${DOMAINS}/users/target`, 'domain-layers'],
  [`${DOMAINS}/events/a`, `${DOMAINS}/polls/target`, 'domain-layers'],
  [`${DOMAINS}/polls/a`, `${DOMAINS}/users/target`, null],
  [`${DOMAINS}/users/a`, `${DOMAINS}/users/target`, null],
  ['server/src/workflows/b', `${DOMAINS}/unknown/target`, 'domain-has-layer'],
] as const;

function cruise(directory: string, entryPath: string) {
  const { stdout, stderr } = spawnSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/depcruise'),
    [entryPath, '-T', 'json', '-c', path.join(REPOSITORY_DIRECTORY, '.dependency-cruiser.js')],
    { cwd: directory, encoding: 'utf8', maxBuffer: Infinity },
  );
  expect(stdout, stderr).not.toBe('');
  return JSON.parse(stdout);
}

test('reports exactly the forbidden imports', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'derkenar-imports-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  function writeModule(name: string, source: string) {
    mkdirSync(path.join(directory, path.dirname(name)), { recursive: true });
    writeFileSync(path.join(directory, `${name}.ts`), source);
  }
  for (const [importer, imported] of IMPORTS) {
    const specifier = `./${path.relative(path.dirname(importer), imported)}`;
    writeModule(importer, `import type { Value } from '${specifier}';`);
    writeModule(imported, 'export type Value = string;');
  }

  const { violations } = cruise(directory, '.').summary;
  expect(violations.map(({ from, rule }) => `${from}: ${rule.name}`).sort()).toEqual(
    IMPORTS.flatMap(([importer, , rule]) => (rule ? `${importer}.ts: ${rule}` : [])).sort(),
  );
});

test('follows a workspace package to its source files', () => {
  const { modules } = cruise(REPOSITORY_DIRECTORY, 'server/src/core/errors.ts');
  expect(modules.map(({ source }) => source)).toContain('contract/src/isbn.ts');
});
