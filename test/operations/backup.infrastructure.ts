import { rmSync, writeFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import { mediaRoutes, postRoutes } from '@derkenar/contract';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { seedDatabase } from '@derkenar/dev-server/seed/seedDatabase';
import { withClient } from '@derkenar/server/core/connection';
import { getFileKey, listFileKeys } from '@derkenar/server/domains/media/files';
import { createPost } from '@derkenar/server/testing/content';
import { uploadPhoto } from '@derkenar/server/testing/photos';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startEntryPoint, startInstance } from '../cluster/instance';
import { startObjectStore } from '../cluster/services';
import { fetchRoute } from '../support/http';
import { startProcess } from '../support/npmScript';
import { readGuideBlock } from './deploymentGuide';

const [server, objectStore] = await Promise.all([createTestServer(), startObjectStore()]);
afterAll(objectStore.stop);
const { databaseUrl, mediaDirectory } = server.context.config;
await seedDatabase(databaseUrl);
const reader = await server.createReader();
const photo = await uploadPhoto(reader);
const post = await createPost(reader, { mediaIds: [photo.id] });

/** Returns a digest of each table's rows, and the value of each sequence. */
function describeDatabase(url: string) {
  return withClient(url, async client => {
    const { rows } = await client.query(`
      SELECT name, query_to_xml(
        format('SELECT count(*), md5(string_agg(t::text, '''' ORDER BY t::text)) FROM %s t', name), true, true, ''
      )::text AS content
      FROM pg_tables, format('%I.%I', schemaname, tablename) AS name
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
      UNION ALL SELECT sequencename, last_value::text FROM pg_sequences ORDER BY 1`);
    return rows;
  });
}

async function readFiles(directory: string) {
  const keys = (await readdir(directory, { recursive: true })).filter(path.extname).sort();
  return Promise.all(keys.map(async key => [key, await readFile(path.join(directory, key))]));
}

/** Starts an instance, and compares the post and the photo that it serves with the original's. */
async function expectSameContent(environment) {
  const instance = await startInstance(environment);
  onTestFinished(() => instance.stop('SIGKILL'));
  for (const [route, input] of [
    [postRoutes.getPost, { params: post }],
    [mediaRoutes.getPhoto, { params: photo }],
    [mediaRoutes.getPhoto, { params: photo, query: { size: 'thumbnail' } }],
  ]) {
    const response = await fetchRoute(instance.url, reader.token, route, input);
    expect(response.status).toBe(200);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      (await reader.send(route, input)).rawPayload,
    );
  }
  return instance;
}

/** Writes the guide's `.env`. The absolute paths of its blocks move below `rootDirectory`. */
async function prepareMachine(rootDirectory: string, machineDatabaseUrl: string) {
  const readBlock = async (keyword: string) =>
    (await readGuideBlock(keyword)).replace(/\/(srv|var)\//g, `${rootDirectory}$&`);
  const [, releaseDirectory] = /WorkingDirectory=(.*)/.exec(await readBlock('[Service]'));
  const variables = `DATABASE_URL=${machineDatabaseUrl}\n${await readBlock('TRUSTED_PROXIES')}`;
  await mkdir(releaseDirectory, { recursive: true });
  await writeFile(path.join(releaseDirectory, '.env'), variables);
  return {
    variables: parseEnv(variables),
    async runBlock(keyword: string) {
      const script = await readBlock(keyword);
      const unsetVariables = { DATABASE_URL: undefined, MEDIA_DIRECTORY: undefined };
      expect(await startProcess('sh', ['-c', script], unsetVariables).result).toEqual({
        exitCode: 0,
        output: '',
      });
    },
  };
}

/** Adds and removes a file until `backup` settles, as uploads and purges do. */
async function changeFilesDuring(backup: Promise<void>) {
  let isRunning = true;
  void Promise.allSettled([backup]).then(() => (isRunning = false));
  const filePath = path.join(mediaDirectory, 'upload');
  while (isRunning) {
    writeFileSync(filePath, '');
    rmSync(filePath);
    await setImmediate();
  }
  await backup;
}

test('the documented commands restore a backup into an empty server', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'derkenar-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const sourceMachine = await prepareMachine(directory, databaseUrl);
  const linkPath = sourceMachine.variables.MEDIA_DIRECTORY;
  await mkdir(path.dirname(linkPath), { recursive: true });
  await symlink(mediaDirectory, linkPath);
  await changeFilesDuring(sourceMachine.runBlock('pg_dump'));
  await rm(linkPath);

  const targetMachine = await prepareMachine(directory, emptyDatabase.url);
  await targetMachine.runBlock('pg_restore');
  const target = { ...server.environment, ...targetMachine.variables };
  expect(await describeDatabase(target.DATABASE_URL)).toEqual(await describeDatabase(databaseUrl));
  expect(await readFiles(target.MEDIA_DIRECTORY)).toEqual(await readFiles(mediaDirectory));
  const { url } = await expectSameContent(target);
  expect((await fetchRoute(url, reader.token, postRoutes.likePost, { params: post })).status).toBe(
    204,
  );
});

test('photos:copy-to-s3 reads only recent photos in its second pass, and names a missing file', async () => {
  const environment = { ...server.environment, ...objectStore.environment };
  const copyPhotos = (...cliArguments: string[]) =>
    startEntryPoint('commands/copyPhotos', environment, cliArguments).result;
  const [oldPhoto] = await server.runSql(
    `UPDATE media SET id = create_time_ordered_id(now() - interval '2 hours') WHERE id = $1 RETURNING id`,
    [(await uploadPhoto(reader)).id],
  );
  for (const key of listFileKeys(oldPhoto.id))
    await server.context.photoStorage.writeFile(key, Buffer.from(key));
  const firstPass = await copyPhotos();
  expect(firstPass).toEqual({
    exitCode: 0,
    output: expect.stringContaining('4 files copied, 0 already present, 0 missing.'),
  });

  const missingKey = getFileKey((await uploadPhoto(reader)).id, 'full');
  await rm(path.join(mediaDirectory, missingKey));
  const { exitCode, output } = await copyPhotos(...firstPass.output.split(' ').slice(-2));
  expect(exitCode).toBe(1);
  expect(output).toContain(missingKey);
  expect(output).toContain('1 files copied, 2 already present, 1 missing.');

  await expectSameContent({ ...environment, MEDIA_DIRECTORY: path.join(mediaDirectory, 'empty') });
});

test.each([
  ['a wrong', { S3_SECRET_ACCESS_KEY: 'wrong' }, true],
  ['the right', {}, false],
])(
  'an instance checks the photo store at startup, with %s key',
  async (_name, variables, hasError) => {
    const instance = await startInstance({
      ...server.environment,
      ...objectStore.environment,
      ...variables,
    });
    const { exitCode, output } = await instance.stop();
    expect([exitCode, output.includes('photo storage check failed')]).toEqual([0, hasError]);
  },
);
