import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Disk } from 'flydrive';
import { z } from 'zod';
import { parseEnvironment, type Config, type Environment } from '../core/config';

// Two attempts fit into the app's 15 s timeout.
const S3_TIMEOUT_MS = 5000;
const S3_MAX_ATTEMPTS = 2;

/** Private files. A key has the form `directory/name`. */
export interface PhotoStorage {
  /** Resolves once the file would survive a power loss. */
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Uint8Array>;
  /** Also resolves when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

// flydrive's file system driver does not fsync.
export function createDiskStorage(mediaDirectory: string): PhotoStorage {
  const rootDirectory = path.resolve(mediaDirectory);
  return {
    async writeFile(key, bytes) {
      const filePath = path.join(rootDirectory, key);
      const directory = path.dirname(filePath);
      await mkdir(directory, { recursive: true, mode: 0o750 });
      try {
        await writeFile(filePath, bytes, { flush: true, mode: 0o640 });
      } catch (error) {
        // After ENOSPC, the partial file holds the last free blocks of the disk.
        await rm(filePath, { force: true });
        throw error;
      }
      await Promise.all([directory, rootDirectory].map(syncDirectory));
    },
    readFile: key => readFile(path.join(rootDirectory, key)),
    deleteFile: key => rm(path.join(rootDirectory, key), { force: true }),
  };
}

const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z
    .string()
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http: or https: URL' })),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_FORCE_PATH_STYLE: z.stringbool('must be true or false').default(true),
});
type S3Variables = z.output<typeof s3EnvironmentSchema>;

async function loadS3Disk(variables: S3Variables): Promise<Disk> {
  const [flydrive, { S3Driver }] = await Promise.all([
    import('flydrive'),
    import('flydrive/drivers/s3'),
  ]);
  return new flydrive.Disk(
    new S3Driver({
      bucket: variables.S3_BUCKET,
      endpoint: variables.S3_ENDPOINT,
      region: variables.S3_REGION,
      forcePathStyle: variables.S3_FORCE_PATH_STYLE,
      credentials: {
        accessKeyId: variables.S3_ACCESS_KEY_ID,
        secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
      },
      visibility: 'private',
      // Many S3-compatible stores refuse ACLs and the SDK's optional checksums.
      supportsACL: false,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      maxAttempts: S3_MAX_ATTEMPTS,
      requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
    }),
  );
}

export function createS3Storage(environment: Environment): PhotoStorage {
  const variables = parseEnvironment(s3EnvironmentSchema, environment);
  let disk: Promise<Disk> | undefined;
  const getDisk = (): Promise<Disk> => (disk ??= loadS3Disk(variables));
  return {
    writeFile: async (key, bytes) => (await getDisk()).put(key, bytes),
    readFile: async key => (await getDisk()).getBytes(key),
    deleteFile: async key => (await getDisk()).delete(key),
  };
}

/** Any of the `S3_*` variables selects an S3-compatible store instead of `MEDIA_DIRECTORY`. */
export function createPhotoStorage(config: Config, environment: Environment): PhotoStorage {
  return Object.keys(s3EnvironmentSchema.shape).some(name => environment[name])
    ? createS3Storage(environment)
    : createDiskStorage(config.mediaDirectory);
}
