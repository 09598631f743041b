import { parseArgs } from 'node:util';
import cliProgress from 'cli-progress';
import { readDatabaseUrl } from '../core/config';
import { OperatorError } from '../core/errors';
import { runCommand } from '../core/runCommand';
import { importCatalog } from './catalog/importCatalog';
import type { ImportSummary } from './catalog/importRecords';
import { BOOK_FIELDS, type BookField, type ReaderOptions } from './catalog/record';

const USAGE =
  'Usage: npm run catalog:import -- FILE [--encoding NAME] [--column HEADER=FIELD]... [--dry-run] [--json]';

function parseColumnMapping(mapping: string): [string, BookField] {
  const [, header, fieldName] = /^(.+)=(\w+)$/.exec(mapping) ?? [];
  const field = BOOK_FIELDS.find(name => name === fieldName);
  if (header && field) return [header, field];
  throw new Error(
    `--column must be HEADER=FIELD with one of the fields ${BOOK_FIELDS.join(', ')}, received "${mapping}"`,
  );
}

function parseArguments(): ReaderOptions & { isDryRun: boolean; isJson: boolean } {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        encoding: { type: 'string' },
        column: { type: 'string', multiple: true, default: [] },
        'dry-run': { type: 'boolean', default: false },
        json: { type: 'boolean', default: false },
      },
    });
    const [filePath] = positionals;
    if (!filePath || positionals.length > 1)
      throw new Error(`Expected one FILE, received ${positionals.length}`);
    return {
      filePath,
      encoding: values.encoding,
      columns: Object.fromEntries(values.column.map(parseColumnMapping)),
      isDryRun: values['dry-run'],
      isJson: values.json,
    };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

function formatSummary(summary: ImportSummary, isDryRun: boolean): string {
  return (
    `${summary.recordCount} records: ${summary.insertedCount} inserted, ${summary.updatedCount} updated, ` +
    `${summary.unchangedCount} unchanged, ${summary.rejectedCount} rejected.${isDryRun ? ' Dry run: nothing was saved.' : ''}`
  );
}

runCommand(async () => {
  const { isJson, ...options } = parseArguments();
  // The bar draws only if stderr is a terminal.
  const progressBar = new cliProgress.SingleBar(
    {
      format: '{bar} {percentage}% | {duration_formatted} | ETA {eta_formatted}',
      clearOnComplete: true,
      etaBuffer: 200,
      linewrap: true,
    },
    cliProgress.Presets.shades_classic,
  );
  progressBar.start(1, 0);
  const summary = await importCatalog({
    ...options,
    databaseUrl: readDatabaseUrl(process.env),
    onProgress: (readByteCount, totalByteCount) =>
      progressBar.update(readByteCount / totalByteCount),
    onRejection({ location, reason }) {
      const clearLine = process.stderr.isTTY ? '\r\x1B[K' : '';
      console.error(`${clearLine}Rejected ${location}: ${reason}`);
    },
  }).finally(() => progressBar.stop());
  console.log(isJson ? JSON.stringify(summary) : formatSummary(summary, options.isDryRun));
});
