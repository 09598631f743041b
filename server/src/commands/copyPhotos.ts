import { createDiskStorage, createS3Storage } from '../adapters/photoStorage';
import { readConfig } from '../core/config';
import { withClient } from '../core/connection';
import { OperatorError } from '../core/errors';
import { runCommand } from '../core/runCommand';
import { copyPhotoFiles } from '../domains/media/copyFiles';

runCommand(async () => {
  if (process.argv.length > 2) throw new OperatorError('Usage: npm run photos:copy-to-s3');
  const { databaseUrl, mediaDirectory } = readConfig(process.env);
  const target = createS3Storage(process.env);
  const { copiedCount, presentCount, missingCount } = await withClient(databaseUrl, client =>
    copyPhotoFiles(client, {
      source: createDiskStorage(mediaDirectory),
      target,
      onMissingFile: key => console.error(`${key} is in neither MEDIA_DIRECTORY nor S3_BUCKET`),
    }),
  );
  console.log(
    `${copiedCount} files copied, ${presentCount} already present, ${missingCount} missing.`,
  );
  if (missingCount > 0) process.exitCode = 1;
});
