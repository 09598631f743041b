/** A work that matches a query. Its title and authors are normalized, like the query's text. */
export interface Candidate {
  workId: string;
  defaultBookId: string;
  title: string;
  authors: string;
  popularity: number;
}

// Relevance is added to popularity, which is logarithmic: about 5 for each tenfold of readers.
export const RELEVANCE = {
  exactTitle: 1000,
  titleAndAuthor: 100,
  authorName: 7,
  titleStart: 6,
  titlePhrase: 4,
  authorPhrase: 4,
  completeWord: 1,
};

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
export function computeRelevance(text: string, candidate: Candidate): number {
  const { title, authors } = candidate;
  if (title === text) return RELEVANCE.exactTitle;
  if (isTitleAndAuthor(text, candidate)) {
    // A first letter or two after a title is as likely to continue a longer title.
    return text.length - title.length > 3 ? RELEVANCE.titleAndAuthor : RELEVANCE.titlePhrase;
  }
  const titleRelevance = title.startsWith(text) ? RELEVANCE.titleStart : RELEVANCE.titlePhrase;
  return Math.max(
    scorePhrase(text, title, titleRelevance + text.length / title.length),
    scorePhrase(
      text,
      authors,
      authors.endsWith(text) ? RELEVANCE.authorName : RELEVANCE.authorPhrase,
    ),
  );
}

export function rankCandidates(
  candidates: Candidate[],
  getRelevance: (candidate: Candidate) => number,
): Candidate[] {
  return candidates
    .map(candidate => ({ candidate, score: getRelevance(candidate) + candidate.popularity }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}
