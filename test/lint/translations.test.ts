import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { englishTranslation } from '../../app/src/i18n/en/translation';
import { turkishTranslation } from '../../app/src/i18n/tr/translation';
import * as englishMessages from '../../contract/src/messages/en';
import * as turkishMessages from '../../contract/src/messages/tr';
import { findAppKeys, readLocaleTables } from './translationSources';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listTexts(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

/** A plural form may write its count as a word, so `count` is left out. */
function mapPlaceholders(resource) {
  return Object.fromEntries(
    listTexts(resource).map(([key, text]) => [
      key,
      text.trim() && new Set(text.match(/(?<=\{)(?!count\b)\w+/g)),
    ]),
  );
}

test.each([
  ['app', turkishTranslation, englishTranslation],
  ['contract', turkishMessages, englishMessages],
])('%s has the same keys and placeholders in both languages', (_name, turkish, english) => {
  expect(mapPlaceholders(english)).toEqual(mapPlaceholders(turkish));
});

describe('app', () => {
  const fullKeys = listTexts(turkishTranslation).map(([key]) => key);
  const keys = [...new Set(fullKeys.map(key => key.replace(PLURAL_SUFFIX, '')))];
  const getParentKey = key => key.slice(0, key.lastIndexOf('.'));
  let usage;
  beforeAll(() => {
    usage = findAppKeys();
  });

  test('has a text for every key that the source requests', () => {
    // With `returnObjects`, `t` returns a group of texts.
    const definedKeys = new Set([...keys, ...keys.map(getParentKey)]);
    expect(usage.requestedKeys.filter(key => !definedKeys.has(key))).toEqual([]);
  });

  test('has no unused text', () => {
    const isUsed = key =>
      usage.possibleKeys.has(key) || usage.requestedKeys.includes(getParentKey(key));
    expect(keys.filter(key => !isUsed(key))).toEqual([]);
  });

  test('has both forms of every plural', () => {
    const expectedKeys = fullKeys
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key => ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix)));
    expect(expectedKeys.filter(key => !fullKeys.includes(key))).toEqual([]);
  });
});

// The keys of a table that one of the contract's enumerations indexes are named only there.
const enumerationValues = readLocaleTables('contract').flatMap(
  file => file.codeOutsideTables.match(/(?<=')\w+(?=')/g) ?? [],
);

describe.each(['server', 'meeting'])('%s', workspace => {
  const files = readLocaleTables(workspace);
  const tableFiles = files.filter(file => file.turkishKeys.length + file.englishKeys.length > 0);

  test.each(tableFiles)('$filePath has every text in both languages, and uses it', tableFile => {
    expect(tableFile.englishKeys).toEqual(tableFile.turkishKeys);

    const directoryCode = files
      .filter(({ filePath }) => filePath.startsWith(path.dirname(tableFile.filePath)))
      .map(file => file.codeOutsideTables)
      .join();
    const words = new Set([...directoryCode.match(/\w+/g), ...enumerationValues]);
    const unusedKeys = tableFile.turkishKeys.flat().filter(key => !words.has(key.split('.').pop()));
    expect(unusedKeys).toEqual([]);
  });
});
