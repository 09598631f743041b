import { ESLint } from 'eslint';
import typescriptEslint from 'typescript-eslint';
import { expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../support/paths';

const eslint = new ESLint({
  cwd: REPOSITORY_DIRECTORY,
  overrideConfig: typescriptEslint.configs.disableTypeChecked,
});

test.each([
  ['contract/src/a.ts', '[].toSorted();', 'no-restricted-properties'],
  ['app/src/a.ts', 'new Intl.Segmenter();', 'no-restricted-properties'],
  ['app/src/a.ts', "export const style = { textTransform: 'uppercase' };", 'no-restricted-syntax'],
  ['app/src/a.ts', 'export const isDevelopment = __DEV__;', 'no-restricted-globals'],
  ['app/src/a.ts', "export { Alert } from 'react-native';", 'no-restricted-imports'],
  ['app/src/a.ts', "export { Star } from 'lucide-react-native';", 'no-restricted-imports'],
  ['app/src/a.tsx', 'export const element = <b>Merhaba</b>;', 'no-literal-string'],
  ['app/src/a.tsx', 'export const element = <b aria-label="Kapat" />;', 'no-restricted-syntax'],
  [
    'app/src/a.tsx',
    "export const element = <b>{isOpen ? 'Kapat' : null}</b>;",
    'no-restricted-syntax',
  ],
  ['app/src/a.tsx', 'export const element = <b>{`${count} kitap`}</b>;', 'no-restricted-syntax'],
  ['app/src/a.ts', "export const option = { label: 'Sil' };", 'no-restricted-syntax'],
  ['app/src/a.ts', "showError('Olmadı');", 'no-restricted-syntax'],
  ['meeting/src/a.ts', "setText(label, 'Sen');", 'no-restricted-syntax'],
  ['meeting/src/a.ts', "createElement('p', {}, 'Sen');", 'no-restricted-syntax'],
  ['server/src/domains/a.ts', "export const subject = 'Giriş kodun';", 'no-restricted-syntax'],
  ['server/src/domains/a.ts', 'export const body = html`<p>Hello</p>`;', 'no-restricted-syntax'],
])('reports in %s: %s', async (filePath, source, expectedRule) => {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  expect(messages.map(message => message.ruleId)).toEqual([expect.stringContaining(expectedRule)]);
});
