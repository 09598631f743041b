import type { ProhibitedTerm, TermLevel } from '@derkenar/contract';

/** Parses comma-separated terms, grouped by their match mode. */
export function defineTerms(
  level: TermLevel,
  groups: Partial<Record<ProhibitedTerm['matchMode'], string>>,
): ProhibitedTerm[] {
  return Object.entries(groups).flatMap(([matchMode, texts]) =>
    texts.split(',').map(text => ({
      text: text.trim(),
      level,
      matchMode: matchMode as ProhibitedTerm['matchMode'],
      source: 'starting_list',
    })),
  );
}
