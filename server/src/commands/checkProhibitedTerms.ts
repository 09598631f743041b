import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { readDatabaseUrl } from '../core/config';
import { withClient } from '../core/connection';
import { OperatorError } from '../core/errors';
import { migrateDatabase } from '../core/migrate';
import { runCommand } from '../core/runCommand';
import { loadProhibitedTerms } from '../policy/prohibitedTerms/termCache';

/** Splits on LF only. `readline` also splits on a lone CR, which would misalign the output. */
async function* readLines(filePath: string): AsyncGenerator<string> {
  let partialLine = '';
  try {
    for await (const chunk of createReadStream(filePath, 'utf8') as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() as string;
      yield* lines;
    }
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  }
  if (partialLine) yield partialLine;
}

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0)
    throw new OperatorError('Usage: npm run prohibited-terms:check -- FILE');
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  await withClient(databaseUrl, async client => {
    const prohibitedTerms = await loadProhibitedTerms(client);
    await pipeline(async function* () {
      for await (const line of readLines(filePath))
        yield `${(await prohibitedTerms.checkText(client, line)).level}\n`;
    }, process.stdout);
  });
});
