import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { startProgram } from '@derkenar/dev-server/mediaServers/mediaServers';
import { createS3Storage } from '@derkenar/server/adapters/photoStorage';
import { createToken } from '@derkenar/server/core/secrets';
import { readGuideBlock } from '../operations/deploymentGuide';
import { allocatePort } from './ports';

const STORE_START_TIMEOUT_MS = 120_000;

export async function startRedis() {
  const port = allocatePort();
  const { stop } = await startProgram(
    'redis-server',
    { host: LOOPBACK_ADDRESS, port },
    directory => [
      '--bind',
      LOOPBACK_ADDRESS,
      '--port',
      String(port),
      '--save',
      '',
      '--dir',
      directory,
    ],
  );
  return { stop, url: `redis://${LOOPBACK_ADDRESS}:${port}` };
}

/** Starts SeaweedFS, and resolves once its bucket accepts a write. */
export async function startObjectStore() {
  const port = allocatePort();
  const credentials = { accessKey: 'derkenar', secretKey: createToken() };
  const { stop } = await startProgram('weed', { host: LOOPBACK_ADDRESS, port }, async directory => {
    // With the Admin action, the first write creates the bucket.
    const identities = [{ name: 'derkenar', credentials: [credentials], actions: ['Admin'] }];
    await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));
    return [
      ...[`-logdir=${directory}`, '-alsologtostderr=false', '-stderrthreshold=FATAL', 'server'],
      ...[`-dir=${directory}`, `-ip=${LOOPBACK_ADDRESS}`, '-master.telemetry=false'],
      ...[
        '-master.peers=none',
        '-master.volumeSizeLimitMB=64',
        '-volume.max=32',
        '-volume.minFreeSpace=0',
      ],
      ...['-s3', `-s3.config=${directory}/s3.json`, '-s3.iam=false', '-s3.port.iceberg=0'],
      ...['filer', 's3'].map(name => `-${name}.localSocket=${directory}/${name}.sock`),
      ...['master', 'volume', 'filer', 's3'].flatMap(name => [
        `-${name}.port=${name === 's3' ? port : allocatePort()}`,
        `-${name}.port.grpc=${allocatePort()}`,
      ]),
    ];
  });
  const environment = {
    S3_BUCKET: 'photos',
    S3_ENDPOINT: `http://${LOOPBACK_ADDRESS}:${port}`,
    S3_ACCESS_KEY_ID: credentials.accessKey,
    S3_SECRET_ACCESS_KEY: credentials.secretKey,
  };
  const storage = createS3Storage(environment);
  const deadline = Date.now() + STORE_START_TIMEOUT_MS;
  // SeaweedFS accepts its first write at once, and stalls later ones until 15 s after its start.
  for (let writeCount = 0; writeCount < 2;) {
    try {
      await storage.writeFile('probe/ready', Buffer.from('ready'));
      writeCount += 1;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(200);
    }
  }
  return { stop, environment };
}

/** Starts nginx with the configuration of docs/deployment.md, on loopback and without TLS. */
export async function startLoadBalancer(instancePorts: number[]) {
  const port = allocatePort();
  const site = (await readGuideBlock('upstream'))
    .replace('listen 443 ssl http2', `listen ${LOOPBACK_ADDRESS}:${port}`)
    .replace(/ssl_certificate.*/g, '')
    .replace(/:300([01])/g, (_match, index) => `:${instancePorts[index]}`);
  let errorLogPath: string;
  const { stop } = await startProgram(
    'nginx',
    { host: LOOPBACK_ADDRESS, port },
    async directory => {
      errorLogPath = path.join(directory, 'error.log');
      const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
        name => `${name}_temp_path ${directory}/${name};`,
      );
      await writeFile(
        path.join(directory, 'nginx.conf'),
        `daemon off; master_process off; user root; pid ${directory}/pid; error_log stderr crit;
       error_log ${errorLogPath};
       events {} http { ${temporaryPaths.join(' ')} ${site} }`,
      );
      return ['-e', 'stderr', '-c', path.join(directory, 'nginx.conf')];
    },
  );
  return {
    stop,
    port,
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    readErrorLog: () => readFile(errorLogPath, 'utf8'),
  };
}
