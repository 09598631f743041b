import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { connect, type TcpNetConnectOpts } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createToken } from '@derkenar/server/core/secrets';
import { assertIsolatedNetwork, MEDIA_ADDRESS, MEDIA_INTERFACE } from './isolatedNetwork';

// Every port is free in a new namespace.
const JANUS_PORT = 8188;
const TURN_PORT = 3478;
const SECRET = createToken();

export interface MediaServer {
  pid: number;
  /** The variables that make the API use this server. */
  environment: Record<string, string>;
  stop(this: void): Promise<void>;
}

async function isListening(address: TcpNetConnectOpts): Promise<boolean> {
  const socket = connect({ host: MEDIA_ADDRESS, ...address });
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** `configure` fills a temporary directory and returns the program's arguments. */
export async function startProgram(
  program: string,
  address: TcpNetConnectOpts,
  configure: (directory: string) => string[] | Promise<string[]>,
): Promise<Omit<MediaServer, 'environment'>> {
  assertIsolatedNetwork();
  const directory = await mkdtemp(path.join(tmpdir(), `derkenar-${program}-`));
  const child = spawn(program, await configure(directory), {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk: Buffer) => (output = (output + chunk.toString()).slice(-4000)));
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));
  while (!(await isListening(address))) {
    if (child.exitCode !== null || child.signalCode)
      throw new Error(`${program} exited with ${child.exitCode ?? child.signalCode}:\n${output}`);
    await setTimeout(100);
  }
  return {
    pid: Number(child.pid),
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}

/** Links one of Janus's libraries into a directory of its own, so that Janus loads no other. */
async function linkJanusLibrary(parentDirectory: string, name: string): Promise<string> {
  const fileName = `libjanus_${name}.so`;
  const libraryPath = execFileSync('dpkg', ['--listfiles', 'janus'], { encoding: 'utf8' })
    .split('\n')
    .find(filePath => path.basename(filePath) === fileName);
  if (!libraryPath) throw new Error(`The janus package has no ${fileName}`);
  const directory = path.join(parentDirectory, name);
  await mkdir(directory);
  await symlink(libraryPath, path.join(directory, fileName));
  return directory;
}

/** Starts Debian's Janus with the VideoRoom plugin and the WebSocket API alone. */
export async function startJanus(): Promise<MediaServer> {
  const program = await startProgram('janus', { port: JANUS_PORT }, async directory => {
    const configurations = {
      janus: `general: {
          plugins_folder = "${await linkJanusLibrary(directory, 'videoroom')}"
          transports_folder = "${await linkJanusLibrary(directory, 'websockets')}"
          loggers_folder = "${directory}"
          api_secret = "${SECRET}"
          debug_level = 3
        }
        nat: { ice_enforce_list = "${MEDIA_INTERFACE}"; ignore_mdns = true; ice_lite = true }`,
      'janus.transport.websockets': `general: { ws = true; ws_ip = "${MEDIA_ADDRESS}"; ws_port = ${JANUS_PORT} }`,
      'janus.plugin.videoroom': 'general: {}',
    };
    for (const [name, text] of Object.entries(configurations))
      await writeFile(path.join(directory, `${name}.jcfg`), text);
    return [`--configs-folder=${directory}`, `--config=${directory}/janus.jcfg`];
  });
  const environment = {
    JANUS_URL: `ws://${MEDIA_ADDRESS}:${JANUS_PORT}`,
    JANUS_API_SECRET: SECRET,
  };
  return { ...program, environment };
}

/** Starts Debian's coturn without its configuration file. */
export async function startCoturn(): Promise<MediaServer> {
  const program = await startProgram('turnserver', { port: TURN_PORT }, directory => [
    ...['-n', '--no-cli', '--no-tls', '--no-dtls', '--no-multicast-peers', '--log-file=stdout'],
    `--listening-ip=${MEDIA_ADDRESS}`,
    `--listening-port=${TURN_PORT}`,
    `--relay-ip=${MEDIA_ADDRESS}`,
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    `--allowed-peer-ip=${MEDIA_ADDRESS}`,
    '--realm=derkenar.example',
    '--use-auth-secret',
    `--static-auth-secret=${SECRET}`,
    `--pidfile=${directory}/pid`,
    `--userdb=${directory}/users`,
  ]);
  const environment = { TURN_URLS: `turn:${MEDIA_ADDRESS}:${TURN_PORT}`, TURN_SECRET: SECRET };
  return { ...program, environment };
}
