import type { ProhibitedTerm, TermMatch } from '@derkenar/contract';
import type { Executor } from './database';

/** `word` is the matched text as its author wrote it. */
export type TextCheck =
  { level: 'allow'; word?: undefined } | { level: 'flag' | 'refuse'; word: string };

export interface TextCheckOptions {
  /** The book whose title is exempt, if it is listed. */
  attachedBookId?: string | null;
  /** True for a handle or the name of a reader, club or channel: no title rule applies. */
  isName?: boolean;
}

/** This process's copy of the list. policy/prohibitedTerms implements it. */
export interface ProhibitedTerms {
  checkText(executor: Executor, text: string, options?: TextCheckOptions): Promise<TextCheck>;
  /** Returns the matches in NFC `text`, without the rules for catalogue titles. */
  findMatches(text: string): TermMatch[];
  /** Returns the terms and exceptions in Turkish alphabetical order. */
  getTerms(): ProhibitedTerm[];
  /** Loads the changes committed so far. */
  refresh(): Promise<void>;
}
