import path from 'node:path';
import { parseArgs } from 'node:util';
import cliProgress from 'cli-progress';
import { readConfig, readDatabaseUrl } from '../core/config';
import { OperatorError } from '../core/errors';
import { runCommand } from '../core/runCommand';
import { importCatalog } from './catalog/importCatalog';
import type { ImportSummary, PipelineOptions } from './catalog/importRecords';
import { BOOK_FIELDS, type BookField, type ReaderOptions } from './catalog/record';
import { openRejectionReport } from './catalog/rejectionReport';
import { readBatchesInWorker } from './catalog/workerBatches';

// The build keeps the worker's module beside this one.
const WORKER_URL = new URL(`importCatalogWorker${path.extname(import.meta.url)}`, import.meta.url);

const USAGE = `Usage: npm run catalog:import -- FILE [--encoding NAME] [--column HEADER=FIELD]... [--turkey-only]
       npm run catalog:import -- --covers DIRECTORY
Both take [--report FILE] [--dry-run] [--json]`;

interface CommandOptions extends ReaderOptions {
  coverDirectory: string | undefined;
  reportPath: string | undefined;
  isDryRun: boolean;
  isJson: boolean;
}

function parseColumnMapping(mapping: string): [string, BookField] {
  const [, header, fieldName] = /^(.+)=(\w+)$/.exec(mapping) ?? [];
  const field = BOOK_FIELDS.find(name => name === fieldName);
  if (header && field) return [header, field];
  throw new Error(
    `--column must be HEADER=FIELD with one of the fields ${BOOK_FIELDS.join(', ')}, received "${mapping}"`,
  );
}

function parseArguments(): CommandOptions {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        encoding: { type: 'string' },
        column: { type: 'string', multiple: true, default: [] },
        'turkey-only': { type: 'boolean', default: false },
        covers: { type: 'string' },
        report: { type: 'string' },
        'dry-run': { type: 'boolean', default: false },
        json: { type: 'boolean', default: false },
      },
    });
    const pathCount = [...positionals, values.covers].filter(Boolean).length;
    if (pathCount !== 1)
      throw new Error(`Expected one FILE or --covers DIRECTORY, received ${pathCount} paths`);
    return {
      filePath: positionals[0] ?? '',
      coverDirectory: values.covers,
      reportPath: values.report,
      isTurkeyOnly: values['turkey-only'],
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

async function runCoverImport(
  coverDirectory: string,
  options: PipelineOptions,
): Promise<ImportSummary> {
  // Loaded here, so that an import of books holds no storage or image library in memory.
  const { createPhotoStorage } = await import('../adapters/photoStorage');
  const { importCovers } = await import('./catalog/importCovers');
  const photoStorage = createPhotoStorage(readConfig(process.env), process.env);
  return importCovers({ ...options, coverDirectory, photoStorage });
}

runCommand(async () => {
  const { isJson, coverDirectory, reportPath, ...commandOptions } = parseArguments();
  const databaseUrl = readDatabaseUrl(process.env);
  const report = openRejectionReport(reportPath);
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
  const options = {
    ...commandOptions,
    databaseUrl,
    onRejection: report.addRejection,
    onProgress: (count: number, totalCount: number) => progressBar.update(count / totalCount),
  };
  const importing = coverDirectory
    ? runCoverImport(coverDirectory, options)
    : importCatalog(options, readBatchesInWorker.bind(null, WORKER_URL));
  const summary = await importing.finally(() => {
    progressBar.stop();
    report.close();
  });
  console.log(isJson ? JSON.stringify(summary) : formatSummary(summary, options.isDryRun));
});
