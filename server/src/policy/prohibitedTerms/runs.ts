import { getCharacter, type Character } from './characters';

/** One character and its immediate repetitions. */
export interface Run {
  character: Character;
  count: number;
  /** What lies between the previous run and this one. */
  separator: 'none' | 'punctuation' | 'space';
  start: number;
  end: number;
}

/** Run-length encodes the letters, digits and symbols of `text`. */
export function splitRuns(text: string): Run[] {
  const runs: Run[] = [];
  let separator: Run['separator'] = 'space';
  let lastRun: Run | undefined;
  for (let end = 0; end < text.length;) {
    const start = end;
    const codeUnit = text.charCodeAt(start);
    // codePointAt is slower than charCodeAt.
    const codePoint = codeUnit < 0xd800 ? codeUnit : (text.codePointAt(start) as number);
    end += codePoint > 0xffff ? 2 : 1;
    const character = getCharacter(codePoint);
    if (character.kind === 'invisible') continue;
    if (character.kind === 'space' || character.kind === 'punctuation') {
      if (separator !== 'space') separator = character.kind;
    } else if (separator === 'none' && lastRun?.character.valueCode === character.valueCode) {
      lastRun.count += 1;
      lastRun.end = end;
    } else {
      lastRun = { character, count: 1, separator, start, end };
      runs.push(lastRun);
      separator = 'none';
    }
  }
  return runs;
}

/** True if a word can end before `runs[index]`, and another start there. */
export function isWordBoundary(runs: Run[], index: number): boolean {
  const run = runs[index];
  return (
    run?.separator !== 'none' ||
    run.character.kind !== 'letter' ||
    runs[index - 1]?.character.kind !== 'letter'
  );
}
