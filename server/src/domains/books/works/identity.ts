import { normalizeSearchText, type BookSummary } from '@derkenar/contract';
import { parseTitle } from './titles';

const NAME_AFFIXES = new Set(['sir', 'dr', 'prof', 'doc', 'yrd', 'uzm', 'jr', 'fils']);
const COLLECTIVE_AUTHOR =
  /^(koll?ektif|anonim|anonymous|komisyon|heyet|various|derleme|cesitli yazarlar)$/;
const GIVEN_NAME_ALIASES = new Map([
  ['leo', 'lev'],
  ['fedor', 'fyodor'],
]);
const TRANSLITERATIONS: Record<string, string> = {
  kh: 'h',
  ch: 'c',
  sh: 's',
  ph: 'f',
  w: 'v',
  x: 'ks',
  q: 'k',
  y: 'i',
};

/** What decides whether two editions are of one text. */
export interface WorkIdentity {
  /** Equal for editions that may be of one text. Null without a named author. */
  titleAndSurname: string | null;
  givenNames: string;
  qualifier: string;
}

export type WorkDetails = Pick<WorkIdentity, 'givenNames' | 'qualifier'>;

/** Gives one form to a name's spellings: Dostoyevski and Dostoevsky, Halid and Halit. */
function foldSpelling(name: string): string {
  if (name.length === 1) return TRANSLITERATIONS[name]?.charAt(0) ?? name;
  return (GIVEN_NAME_ALIASES.get(name) ?? name)
    .replace(/[kcsp]h|[wxqy]/g, letters => TRANSLITERATIONS[letters] ?? letters)
    .replace(/(?<=[aeo])i(?=e)|(.)(?=\1)/gu, '')
    .replace(/d$/, 't')
    .replace(/b$/, 'p');
}

export function getWorkIdentity(
  book: Pick<BookSummary, 'title' | 'subtitle' | 'authors'>,
): WorkIdentity {
  const { mainTitle, qualifier } = parseTitle(book.title, book.subtitle);
  const author = normalizeSearchText(book.authors[0] ?? '');
  const names = author
    .split(' ')
    .filter(name => !NAME_AFFIXES.has(name))
    .map(foldSpelling);
  const surname = names.pop();
  // Spacing varies ("Aşk-ı Memnu", "Aşkı Memnu"), but "1-2" is not "12", nor "C++" "C#".
  const title = mainTitle.replace(/ (?!\d)/g, '') + book.title.replace(/[^+#]+|#(?=\d)/g, '');
  return {
    titleAndSurname:
      title && surname && !COLLECTIVE_AUTHOR.test(author) ? `${title}|${surname}` : null,
    givenNames: names.join(' '),
    qualifier,
  };
}

/** Names agree if each that both have is equal or an initial of the other. */
function areGivenNamesCompatible(first: string, second: string): boolean {
  const secondNames = second.split(' ');
  return first.split(' ').every((name, index) => {
    const otherName = secondNames[index];
    return (
      !name || !otherName || name === otherName || name === otherName[0] || name[0] === otherName
    );
  });
}

/** Chooses among works with the edition's `titleAndSurname`. An ambiguous edition joins none. */
export function findMatchingWork<Work extends WorkDetails>(
  edition: WorkDetails,
  works: Work[],
): Work | undefined {
  const matches = works.filter(
    work =>
      (!work.qualifier || !edition.qualifier || work.qualifier === edition.qualifier) &&
      areGivenNamesCompatible(work.givenNames, edition.givenNames),
  );
  return matches.length === 1
    ? matches[0]
    : matches.find(
        work => work.qualifier === edition.qualifier && work.givenNames === edition.givenNames,
      );
}

/** Keeps the more specific details, so that "A. Kaya" cannot link Ali Kaya with Ayşe Kaya. */
export function mergeWorkDetails(work: WorkDetails, edition: WorkDetails): WorkDetails {
  return {
    givenNames:
      edition.givenNames.length > work.givenNames.length ? edition.givenNames : work.givenNames,
    qualifier: work.qualifier || edition.qualifier,
  };
}
