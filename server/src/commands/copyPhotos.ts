import { idSchema } from '@derkenar/contract';
import { parseArgs } from 'node:util';
import { createDiskStorage, createS3Storage } from '../adapters/photoStorage';
import { readConfig } from '../core/config';
import { withClient } from '../core/connection';
import { OperatorError } from '../core/errors';
import { runCommand } from '../core/runCommand';
import { copyPhotoFiles } from '../domains/media/copyFiles';

const COMMAND = 'npm run photos:copy-to-s3';

function parseAfterId(): string | undefined {
  try {
    const { values } = parseArgs({ options: { 'after-id': { type: 'string' } } });
    return idSchema.optional().parse(values['after-id']);
  } catch {
    throw new OperatorError(`Usage: ${COMMAND} [-- --after-id ID]`);
  }
}

runCommand(async () => {
  const afterId = parseAfterId();
  const { databaseUrl, mediaDirectory } = readConfig(process.env);
  const target = createS3Storage(process.env);
  const { copiedCount, presentCount, missingCount, nextAfterId } = await withClient(
    databaseUrl,
    client =>
      copyPhotoFiles(client, {
        source: createDiskStorage(mediaDirectory),
        target,
        afterId,
        onMissingFile: key => console.error(`${key} is in neither MEDIA_DIRECTORY nor S3_BUCKET`),
      }),
  );
  console.log(
    `${copiedCount} files copied, ${presentCount} already present, ${missingCount} missing.`,
  );
  console.log(`To copy only later uploads: ${COMMAND} -- --after-id ${nextAfterId}`);
  if (missingCount > 0) process.exitCode = 1;
});
