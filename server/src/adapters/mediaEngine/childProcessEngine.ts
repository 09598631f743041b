import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { MediaEngine, RoomListener } from './mediaEngine';
import type { ChildMessage, NetworkSettings, ParentMessage, RoomCommand } from './sfu/messages';

const PING_INTERVAL_MS = 5000;
const MAX_UNANSWERED_PING_COUNT = 3;

interface MediaProcess {
  listeners: Map<number, RoomListener>;
  send(message: ParentMessage): void;
  stop(): Promise<void>;
}

/** Node needs a loader for the TypeScript source, and none for the build. */
function getNodeArguments(moduleUrl: URL): string[] {
  if (!moduleUrl.pathname.endsWith('.ts')) return ['--enable-source-maps'];
  return ['--import', pathToFileURL(createRequire(moduleUrl).resolve('tsx')).href];
}

function startMediaProcess(
  moduleUrl: URL,
  settings: NetworkSettings,
  onExit: () => void,
): MediaProcess {
  const listeners = new Map<number, RoomListener>();
  // The process parses untrusted packets, so it receives none of the server's secrets.
  const child = fork(moduleUrl, [JSON.stringify(settings)], {
    env: {},
    execArgv: getNodeArguments(moduleUrl),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });

  function send(message: ParentMessage): void {
    // A failed write is followed by the close event.
    if (child.connected) child.send(message, () => undefined);
  }

  let unansweredPingCount = 0;
  const pingTimer = setInterval(() => {
    unansweredPingCount += 1;
    if (unansweredPingCount > MAX_UNANSWERED_PING_COUNT) child.kill('SIGKILL');
    else send({ type: 'ping' });
  }, PING_INTERVAL_MS);

  child.on('message', (message: ChildMessage) => {
    if (message.type === 'pong') unansweredPingCount = 0;
    else listeners.get(message.roomId)?.onPeerEvent(message.event);
  });
  let cause: Error | undefined;
  child.on('error', error => (cause = error));
  const exit = new Promise<void>(resolve =>
    child.once('close', (exitCode, signal) => {
      clearInterval(pingTimer);
      onExit();
      const error = new Error(`The media process exited with ${signal ?? exitCode}`, { cause });
      for (const listener of listeners.values()) listener.onFailure(error);
      resolve();
    }),
  );

  return {
    listeners,
    send,
    stop() {
      listeners.clear();
      child.kill('SIGKILL');
      return exit;
    },
  };
}

/** The default engine. The first room starts its process, and so does the first after an exit. */
export function createChildProcessEngine(moduleUrl: URL, settings: NetworkSettings): MediaEngine {
  let mediaProcess: MediaProcess | undefined;
  let lastRoomId = 0;
  return {
    createRoom(listener) {
      const owner = (mediaProcess ??= startMediaProcess(moduleUrl, settings, () => {
        mediaProcess = undefined;
      }));
      const roomId = (lastRoomId += 1);
      owner.listeners.set(roomId, listener);
      function sendCommand(command: RoomCommand): void {
        if (owner.listeners.has(roomId)) owner.send({ type: 'command', roomId, command });
      }
      return {
        addPeer: (peerId, sdp) => sendCommand({ type: 'addPeer', peerId, sdp }),
        acceptAnswer: (peerId, sdp) => sendCommand({ type: 'acceptAnswer', peerId, sdp }),
        removePeer: peerId => sendCommand({ type: 'removePeer', peerId }),
        setRoutes: routes => sendCommand({ type: 'setRoutes', routes }),
        close() {
          sendCommand({ type: 'close' });
          owner.listeners.delete(roomId);
        },
      };
    },
    close: async () => mediaProcess?.stop(),
  };
}
