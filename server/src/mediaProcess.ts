// The entry point of the default media engine's child process.
import type {
  ChildMessage,
  NetworkSettings,
  ParentMessage,
} from './adapters/mediaEngine/sfu/messages';
import { SfuRoom } from './adapters/mediaEngine/sfu/sfuRoom';
import { resolveNetwork } from './adapters/mediaEngine/sfu/transport';

function sendToParent(message: ChildMessage): void {
  process.send?.(message);
}

process.on('disconnect', () => process.exit());
// A terminal sends SIGINT to the whole process group. The parent stops this process itself.
process.on('SIGINT', () => undefined);

const network = await resolveNetwork(JSON.parse(process.argv[2] ?? '') as NetworkSettings);
const rooms = new Map<number, SfuRoom>();

// Node holds earlier messages until this listener exists.
process.on('message', (message: ParentMessage) => {
  if (message.type === 'ping') return sendToParent({ type: 'pong' });
  const { roomId, command } = message;
  const room =
    rooms.get(roomId) ??
    new SfuRoom(network, event => sendToParent({ type: 'event', roomId, event }));
  rooms.set(roomId, room);
  switch (command.type) {
    case 'addPeer':
      return room.addPeer(command.peerId, command.sdp);
    case 'acceptAnswer':
      return room.acceptAnswer(command.peerId, command.sdp);
    case 'removePeer':
      return room.removePeer(command.peerId);
    case 'setRoutes':
      return room.setRoutes(command.routes);
    case 'close':
      rooms.delete(roomId);
      return room.close();
  }
});
