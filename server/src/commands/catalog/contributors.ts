// Finds people and their roles in free text: a spreadsheet cell or a title page's statement.
import { normalizeSearchText } from '@derkenar/contract';
import { formatPersonalName, stripLibraryPunctuation } from './displayForm';
import type { Contributor } from './record';

// Matched against normalized text. Each pattern holds MARC relator codes and words for the role.
const ROLE_PATTERNS: [Contributor['role'], RegExp][] = [
  [
    'translator',
    /\b(trl|tr|trans|translat\w+|cev|cevir(i|en|men)\w*|turkcesi|turkcelestiren|tercume|mutercim|tradu\w+|ubers\w*)\b/,
  ],
  ['author', /\b(aut|cre|author(?! of)|yaza[nr](lar)?)\b/],
  [
    'editor',
    /\b(edt|eds?|edit(ed|ors?|orler)|com|comp|compile[dr]|haz|hazirlayan\w*|derleyen\w*)\b/,
  ],
  [
    'other',
    /\b(ill|illus\w*|photo\w*|intro\w*|foreword|preface|assistance|resimleyen|cizen|onsoz|sunus)\b/,
  ],
];
export const TRANSLATOR_PREFIX =
  /(?<!\p{L})(?:[çc]ev\s?[.:]|(?:[çc]ev[iİ]r(?:en|men)(?:ler)?|türkçes[iİ]|türkçeleştiren|tercüme eden|mütercim)[\s:]|(?:çev[iİ]r[iİ]|tercüme)\s?:|translat(?:ed|ion)\b[^;]{0,80}? by |trans\.)[\s:]*/iu;
const TRANSLATOR_SUFFIX =
  /(?:[([]|, ?| (?=[çc]ev\.))(?:[çc]ev(?:[iİ]r(?:en|men|[iİ]))?|translator|trans|trl?)\.?[)\]]?\.?$/iu;
const EDITOR_PREFIX = /\b(?:edited by|haz\.|(?:hazırlayan|derleyen|editör)(?:l[ae]r)?)[\s:]+/i;
const CONJUNCTION = /,? (?:and|ve|&) /;
const PERSONAL_NAME =
  /^\p{Lu}[\p{L}\p{M}.'’-]*(?: (?:\p{Lu}[\p{L}\p{M}.'’-]*|de|v[ao]n|bin)){1,4}$/u;

/** The role that a relator code, a relator term or a phrase such as "edited by" names. */
export function findRole(text: string): Contributor['role'] | undefined {
  const normalizedText = normalizeSearchText(text);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0];
}

/** A comma separates full names, or a surname from the given names and dates that follow it. */
function splitAtCommas(text: string): string[] {
  if (!text.includes(',')) return [text];
  const parts = text.split(/ ?, ?/).filter(Boolean);
  const names = parts.filter(part => /\p{L}/u.test(part) && !/\d{3}|^[JS]r\.?$/.test(part));
  const isInverted =
    names.length === 2 &&
    (parts.length > 2 ||
      names.some(part => !part.includes(' ') || /(^|[ .])\p{Lu}\.$/u.test(part)));
  return isInverted || names.length < 2 ? [formatPersonalName(text)] : names;
}

/** Splits one item of a cell's list. A name with a mark such as "çev." is a translator's. */
export function parseNameList(text: string, role: Contributor['role']): Contributor[] {
  const prefix = TRANSLATOR_PREFIX.exec(text);
  if (prefix && /^\p{L}/u.test(text.slice(prefix.index + prefix[0].length))) {
    const translators = text.slice(prefix.index + prefix[0].length).replace(/[)\]]$/, '');
    return [
      ...parseNameList(text.slice(0, prefix.index).replace(/[ ,([–-]{1,4}$/, ''), role),
      ...stripLibraryPunctuation(translators)
        .split(CONJUNCTION)
        .flatMap(splitAtCommas)
        .map(name => ({ name, role: 'translator' as const })),
    ];
  }
  const unmarkedText = text.replace(TRANSLATOR_SUFFIX, '').trimEnd();
  return splitAtCommas(unmarkedText).map((name, index, names) => ({
    name,
    role: unmarkedText !== text && index === names.length - 1 ? 'translator' : role,
  }));
}

/** Reads a statement of responsibility, "Albert Camus ; çev. Vedat Günyol". Unclear parts are omitted. */
function parseStatement(statement: string): Contributor[] {
  return statement.split(';').flatMap((segment, index) => {
    const [head = '', translators = ''] = segment.split(TRANSLATOR_PREFIX);
    const authors = index === 0 && !findRole(head) ? head.replace(/^\[?(by|yazan)\]?:? /i, '') : '';
    const [, editors = ''] = head.split(EDITOR_PREFIX);
    return [
      ...listPersonalNames(authors, 'author'),
      ...listPersonalNames(editors, 'editor'),
      ...listPersonalNames(translators, 'translator'),
    ];
  });
}

function listPersonalNames(text: string, role: Contributor['role']): Contributor[] {
  return stripLibraryPunctuation(text)
    .split(CONJUNCTION)
    .flatMap(part => part.split(', '))
    .filter(name => PERSONAL_NAME.test(name))
    .map(name => ({ name, role }));
}

/** Adds the statement's authors and translators where `contributors` has nobody in that role. */
export function addStatementNames(contributors: Contributor[], statement: string): Contributor[] {
  const roles = new Set(contributors.map(({ role }) => role));
  const statedContributors = parseStatement(statement.normalize());
  return [...contributors, ...statedContributors.filter(({ role }) => !roles.has(role))];
}

/** The role that a statement of responsibility gives to `name`. Authors are in its first segment. */
export function findRoleInStatement(name: string, statement: string): Contributor['role'] {
  const words = normalizeSearchText(name).split(' ');
  const surname = ` ${words.at(-1)} `;
  const segments = statement.split(';').map(segment => ` ${normalizeSearchText(segment)} `);
  const matches = segments.filter(segment => segment.includes(surname));
  const segment = matches.find(match => match.includes(` ${words[0]} `)) ?? matches[0];
  if (!segment) return 'other';
  if (segment !== segments[0]) return findRole(segment) ?? 'other';
  return findRole(segment.slice(0, segment.lastIndexOf(surname))) ?? 'author';
}
