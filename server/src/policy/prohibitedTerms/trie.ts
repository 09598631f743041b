import { getCodePoints, getLetterBit } from './characters';
import { isWordBoundary, type Run } from './runs';

// A key may take this many runs for each of its letters, separators and repetitions included. That
// bounds the work for each start index, so a scan is linear in the text's length.
const MAX_RUNS_PER_LETTER = 3;

export interface TrieNode<Value> {
  /** A code point. It is 0 at the root. */
  letter: number;
  depth: number;
  /** The mask of `letter` and of the children's letters. It ends most walks without a lookup. */
  letterMask: number;
  children: Map<number, TrieNode<Value>>;
  values: Value[];
}

export function createTrie<Value>(letter = 0, depth = 0): TrieNode<Value> {
  return {
    letter,
    depth,
    letterMask: letter ? getLetterBit(letter) : 0,
    children: new Map(),
    values: [],
  };
}

export function insertKey<Value>(root: TrieNode<Value>, key: string, value: Value): void {
  let node = root;
  for (const letter of getCodePoints(key)) {
    const child = node.children.get(letter) ?? createTrie<Value>(letter, node.depth + 1);
    node.children.set(letter, child);
    node.letterMask |= getLetterBit(letter);
    node = child;
  }
  node.values.push(value);
}

/** True if `runs[index]` can repeat the previous run's letter, as in `o0o` or `o o`. */
function canRepeatLetter(runs: Run[], index: number): boolean {
  const { character, separator } = runs[index] as Run;
  const previous = (runs[index - 1] as Run).character;
  if (
    character.kind === 'letter' &&
    previous.kind === 'letter' &&
    character.baseLetter !== previous.baseLetter
  )
    return false;
  return (
    separator === 'none' || (isWordBoundary(runs, index - 1) && isWordBoundary(runs, index + 1))
  );
}

function findChild<Value>(node: TrieNode<Value>, letter: number): TrieNode<Value> | undefined {
  return node.letterMask & getLetterBit(letter) ? node.children.get(letter) : undefined;
}

function canAdvance<Value>(node: TrieNode<Value>, run: Run | undefined): boolean {
  return run !== undefined && (node.letterMask & run.character.readingMask) !== 0;
}

function addNode<Value>(
  nodes: TrieNode<Value>[] | undefined,
  node: TrieNode<Value>,
  nextRun: Run | undefined,
): TrieNode<Value>[] | undefined {
  if (node.values.length === 0 && !canAdvance(node, nextRun)) return nodes;
  if (!nodes) return [node];
  if (!nodes.includes(node)) nodes.push(node);
  return nodes;
}

/** Returns the distinct nodes that any reading of `runs[index]` leads to, so that no walk backtracks. */
function advanceNodes<Value>(
  nodes: TrieNode<Value>[],
  runs: Run[],
  startIndex: number,
  index: number,
): TrieNode<Value>[] | undefined {
  const { character, count } = runs[index] as Run;
  const nextRun = runs[index + 1];
  let nextNodes: TrieNode<Value>[] | undefined;
  for (const node of nodes) {
    const canStay = index - startIndex < node.depth * MAX_RUNS_PER_LETTER;
    for (const letter of character.readings) {
      // A symbol can be a separator inside a key.
      if (
        canStay &&
        (character.kind === 'symbol' || (letter === node.letter && canRepeatLetter(runs, index)))
      ) {
        nextNodes = addNode(nextNodes, node, nextRun);
      }
      let child: TrieNode<Value> | undefined = node;
      for (let step = 0; step < count && (child = findChild(child, letter)); step += 1) {
        nextNodes = addNode(nextNodes, child, nextRun);
      }
    }
  }
  return nextNodes;
}

/** Calls `onValue` for each key that the runs from `startIndex` to before `endIndex` can spell. */
export function walkTrie<Value>(
  root: TrieNode<Value>,
  runs: Run[],
  startIndex: number,
  onValue: (value: Value, startIndex: number, endIndex: number) => void,
): void {
  let nodes: TrieNode<Value>[] | undefined = [root];
  for (let index = startIndex; index < runs.length; index += 1) {
    nodes = advanceNodes(nodes, runs, startIndex, index);
    if (!nodes) return;
    for (const { letter, values } of nodes) {
      // A key does not end in a separator.
      if (values.length === 0 || !runs[index]?.character.readings.includes(letter)) continue;
      for (const value of values) onValue(value, startIndex, index + 1);
    }
  }
}
