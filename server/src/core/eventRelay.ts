import type { Server } from 'socket.io';

const RELAY_EVENT = 'relay';
// One adapter message for each interval, instead of one for each event.
const BATCH_INTERVAL_MS = 10;

interface RoomEvent {
  rooms: string[];
  name: string;
  payload: unknown[];
}

interface EventRelay {
  /** Emits to this instance's sockets at once, and to the other instances' with the next batch. */
  emitEvent(event: RoomEvent): void;
  publishBatch(): void;
}

export function createEventRelay(io: Server): EventRelay {
  let batch: RoomEvent[] = [];
  let batchTimer: NodeJS.Timeout | undefined;

  function emitLocally({ rooms, name, payload }: RoomEvent): void {
    io.local.to(rooms).emit(name, ...payload);
  }

  function publishBatch(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    if (batch.length > 0) io.serverSideEmit(RELAY_EVENT, batch);
    batch = [];
  }

  io.on(RELAY_EVENT, (events: RoomEvent[]) => events.forEach(emitLocally));
  return {
    publishBatch,
    emitEvent(event) {
      // An empty list of rooms would address every socket.
      if (event.rooms.length === 0) return;
      emitLocally(event);
      batch.push(event);
      batchTimer ??= setTimeout(publishBatch, BATCH_INTERVAL_MS);
    },
  };
}
