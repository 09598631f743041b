import type { MediaKind } from './rtp';

const TICK_INTERVAL_MS = 50;
const MAX_EVENT_LOOP_DELAY_MS = { video: 200, audio: 500 };

/**
 * The binding queues packets without limit, ahead of commands such as a mute. Dropping packets
 * while the event loop is late, video first, bounds the delay of both.
 */
export class LoadShedder {
  private lastTickMs = performance.now();
  private readonly tickTimer = setInterval(
    () => (this.lastTickMs = performance.now()),
    TICK_INTERVAL_MS,
  );

  shouldDropPacket(kind: MediaKind): boolean {
    return performance.now() - this.lastTickMs > MAX_EVENT_LOOP_DELAY_MS[kind];
  }

  close(): void {
    clearInterval(this.tickTimer);
  }
}
