import { appendValue } from '../multimap';

/** A work that matches a query. Its title and authors are normalized, like the query's text. */
export interface Candidate {
  workId: string;
  defaultBookId: string;
  title: string;
  authors: string;
  popularity: number;
}

// Relevance is added to popularity, which is logarithmic: about 5 for each tenfold of readers.
const RELEVANCE = {
  exactTitle: 1000,
  titleAndAuthor: 100,
  titleStart: 6,
  titlePhrase: 4,
  authorPhrase: 4,
  completeWord: 1,
  maxAuthorBonus: 2.5,
};
const VOLUME_NUMBER = / \d{1,2}$/;

function isTitleAndAuthor(text: string, { title, authors }: Candidate): boolean {
  if (!` ${text} `.includes(` ${title} `)) return false;
  const otherWords = ` ${text} `.replace(` ${title} `, ' ').trim().split(' ');
  return otherWords.every(word => ` ${authors}`.includes(` ${word}`));
}

function scorePhrase(text: string, field: string, relevance: number): number {
  if (!` ${field}`.includes(` ${text}`)) return 0;
  return relevance + (` ${field} `.includes(` ${text} `) ? RELEVANCE.completeWord : 0);
}

/** Returns 0 if the words of `text` match only apart from each other, or in another field. */
export function computeRelevance(text: string, candidate: Candidate, authorBonus = 0): number {
  const { title, authors } = candidate;
  if (title === text) return RELEVANCE.exactTitle;
  if (isTitleAndAuthor(text, candidate)) {
    // A first letter or two after a title is as likely to continue a longer title.
    return text.length - title.length > 3 ? RELEVANCE.titleAndAuthor : RELEVANCE.titlePhrase;
  }
  const titleRelevance = title.startsWith(text) ? RELEVANCE.titleStart : RELEVANCE.titlePhrase;
  return Math.max(
    scorePhrase(text, title, titleRelevance + text.length / title.length),
    scorePhrase(text, authors, RELEVANCE.authorPhrase + authorBonus),
  );
}

/** Gives the ranks of an author's "Title 1", "Title 2"… to those volumes in numeric order. */
function orderVolumes(candidates: Candidate[]): Candidate[] {
  const getSeriesKey = ({ title, authors, workId }: Candidate): string =>
    VOLUME_NUMBER.test(title) ? `${title.replace(VOLUME_NUMBER, '')}|${authors}` : workId;
  const getVolume = ({ title }: Candidate): number => Number(title.slice(-2)) || 0;
  const volumesBySeries = new Map<string, Candidate[]>();
  for (const candidate of candidates.toSorted(
    (first, second) => getVolume(first) - getVolume(second),
  )) {
    appendValue(volumesBySeries, getSeriesKey(candidate), candidate);
  }
  return candidates.map(
    candidate => volumesBySeries.get(getSeriesKey(candidate))?.shift() ?? candidate,
  );
}

/** Sorts by popularity and the best relevance to any of `texts`: a query and its corrections. */
export function rankCandidates(candidates: Candidate[], texts: string[]): Candidate[] {
  const worksByAuthor = new Map<string, Candidate[]>();
  for (const candidate of candidates) appendValue(worksByAuthor, candidate.authors, candidate);
  const ranked = candidates
    .map(candidate => {
      // A name more likely means an author who has many of the matching works.
      const authorBonus = Math.min(
        Math.log(worksByAuthor.get(candidate.authors)?.length ?? 1),
        RELEVANCE.maxAuthorBonus,
      );
      const relevance = Math.max(
        ...texts.map(text => computeRelevance(text, candidate, authorBonus)),
      );
      return { candidate, score: relevance + candidate.popularity };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
  return texts.some(text => /\d/.test(text)) ? ranked : orderVolumes(ranked);
}
