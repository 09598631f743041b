import {
  clientSignalSchema,
  MEETING_HEARTBEAT_INTERVAL_MS,
  parseMeetingMessage,
  type ClientSignal,
  type ServerSignal,
} from '@derkenar/contract';
import { WebSocket } from 'ws';

const MAX_UNANSWERED_PING_COUNT = 3;
const MAX_MESSAGES_PER_HEARTBEAT = 200;
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

/** A page's WebSocket. It closes when the page is silent, floods it, or sends an invalid message. */
export class SignalSocket {
  private onSignal: ((signal: ClientSignal) => void) | undefined;

  constructor(private readonly socket: WebSocket) {
    let unansweredPingCount = 0;
    let messageCount = 0;
    const pingTimer = setInterval(() => {
      messageCount = 0;
      unansweredPingCount += 1;
      if (unansweredPingCount > MAX_UNANSWERED_PING_COUNT) socket.terminate();
      else socket.ping();
    }, MEETING_HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => (unansweredPingCount = 0));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => clearInterval(pingTimer));
    socket.on('message', (data: Buffer) => {
      if (!this.isOpen) return;
      messageCount += 1;
      const signal = parseMeetingMessage(clientSignalSchema, data.toString());
      if (!signal || messageCount > MAX_MESSAGES_PER_HEARTBEAT) socket.terminate();
      else this.onSignal?.(signal);
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Replaces the receiver. Without one, signals are dropped. */
  setReceiver(onSignal: ((signal: ClientSignal) => void) | undefined): void {
    this.onSignal = onSignal;
  }

  addCloseListener(onClose: () => void): void {
    this.socket.once('close', onClose);
  }

  send(signal: ServerSignal): void {
    this.sendJson(JSON.stringify(signal));
  }

  sendJson(json: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else if (this.isOpen) this.socket.send(json);
  }

  /** Without `lastSignal`, the page reconnects. */
  close(lastSignal?: ServerSignal): void {
    if (lastSignal) this.send(lastSignal);
    this.socket.close();
  }
}
