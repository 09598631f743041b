import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../support/paths';

/** Returns the first code block of docs/deployment.md that holds `keyword`. */
export async function readGuideBlock(keyword: string) {
  const guide = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const block = [...guide.matchAll(/```\w+\n(.*?)```/gs)].find(([, code]) =>
    code.includes(keyword),
  );
  if (!block) throw new Error(`docs/deployment.md has no code block with keyword "${keyword}"`);
  return block[1];
}
