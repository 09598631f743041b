import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';
import { HEARTBEAT_INTERVAL_MS } from './realtimeAdapter';

const BATCH_EVENT = 'batch';
// One adapter message for each interval, instead of one for each event.
const BATCH_INTERVAL_MS = 10;

interface RoomEvent {
  rooms: string[];
  name: string;
  payload: unknown[];
}

/** Adapters deliver at most once and report no loss, so receivers detect it from `sequence`. */
interface Batch {
  senderId: string;
  /** The number of batches with content that the sender published before this one. */
  sequence: number;
  /** The time since the last of those. A duration needs no synchronized clocks. */
  idleMs: number;
  /** Absent from a heartbeat, which reveals the loss of an idle sender's last batch. */
  content?: { events: RoomEvent[]; disconnectedRoom?: string };
}

interface EventRelay {
  /** Emits to this instance's sockets at once, and to the other instances' with the next batch. */
  emitEvent(event: RoomEvent): void;
  /** Disconnects the sockets of `room` on every instance. */
  disconnectRoom(room: string): void;
  /** Publishes the pending events and stops the heartbeat. */
  close(): void;
}

/** `onGap` runs when batches were lost. The last of them was published by `lossTime` (epoch ms). */
export function createEventRelay(io: Server, onGap: (lossTime: number) => void): EventRelay {
  const instanceId = randomUUID();
  const expectedSequences = new Map<string, number>();
  let publishedCount = 0;
  let lastPublishTime = 0;
  let pendingEvents: RoomEvent[] = [];
  let batchTimer: NodeJS.Timeout | undefined;

  function emitLocally({ rooms, name, payload }: RoomEvent): void {
    io.local.to(rooms).emit(name, ...payload);
  }

  function disconnectLocally(room: string): void {
    io.local.in(room).disconnectSockets(true);
  }

  function publishBatch(disconnectedRoom?: string): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    const batch: Batch = {
      senderId: instanceId,
      sequence: publishedCount,
      idleMs: Math.floor(performance.now() - lastPublishTime),
    };
    if (pendingEvents.length > 0 || disconnectedRoom) {
      batch.content = { events: pendingEvents, disconnectedRoom };
      pendingEvents = [];
      publishedCount += 1;
      lastPublishTime = performance.now();
    }
    if (publishedCount > 0) io.serverSideEmit(BATCH_EVENT, batch);
  }

  function receiveBatch({ senderId, sequence, idleMs, content }: Batch): void {
    const expectedSequence = expectedSequences.get(senderId) ?? 0;
    // The Redis client repeats a command whose reply was lost.
    if (sequence < expectedSequence) return;
    if (sequence > expectedSequence) onGap(Date.now() - idleMs);
    expectedSequences.set(senderId, content ? sequence + 1 : sequence);
    content?.events.forEach(emitLocally);
    if (content?.disconnectedRoom) disconnectLocally(content.disconnectedRoom);
  }

  io.on(BATCH_EVENT, receiveBatch);
  const heartbeatTimer = setInterval(publishBatch, HEARTBEAT_INTERVAL_MS).unref();
  return {
    emitEvent(event) {
      // An empty list of rooms would address every socket.
      if (event.rooms.length === 0) return;
      emitLocally(event);
      pendingEvents.push(event);
      batchTimer ??= setTimeout(publishBatch, BATCH_INTERVAL_MS);
    },
    disconnectRoom(room) {
      disconnectLocally(room);
      publishBatch(room);
    },
    close() {
      clearInterval(heartbeatTimer);
      publishBatch();
    },
  };
}
