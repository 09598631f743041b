import {
  MEETING_HEARTBEAT_INTERVAL_MS,
  parseMeetingMessage,
  serverSignalSchema,
  type ClientSignal,
  type ServerSignal,
} from '@derkenar/contract';
import { MediaConnection } from './mediaConnection';

const HEARTBEAT_TIMEOUT_MS = 4 * MEETING_HEARTBEAT_INTERVAL_MS;

interface HostListener {
  /** Runs after the connection has handled its own part of `signal`. */
  onSignal(signal: ServerSignal): void;
  onConnected(this: void): void;
  onLost(): void;
}

/**
 * One attempt to be in the meeting. Any failure ends the socket and the media together, and the
 * next attempt starts afresh, which also covers an address change without an ICE restart.
 */
export class HostConnection {
  /** Undefined until the host admits the page. */
  media: MediaConnection | undefined;
  private readonly socket = new WebSocket(
    new URL('socket', location.href).href.replace(/^http/, 'ws'),
  );
  private readonly lastJsonByType = new Map<string, string>();
  private heartbeatTimer = 0;
  private isClosed = false;

  constructor(
    join: ClientSignal,
    private readonly listener: HostListener,
  ) {
    this.socket.onopen = () => this.send(join);
    this.socket.onclose = () => this.reportLoss();
    this.socket.onmessage = ({ data }) => {
      const signal = parseMeetingMessage(serverSignalSchema, data);
      if (signal && !this.isClosed) this.receiveSignal(signal).catch(() => this.reportLoss());
    };
    this.restartHeartbeatTimer();
  }

  /** Sends a part of the page's state, unless the host already has it. */
  sendIfChanged(signal: ClientSignal): void {
    const json = JSON.stringify(signal);
    if (!this.media || this.lastJsonByType.get(signal.type) === json) return;
    this.lastJsonByType.set(signal.type, json);
    this.send(signal);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.heartbeatTimer);
    this.socket.close();
    this.media?.close();
  }

  private send(signal: ClientSignal): void {
    if (this.socket.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(signal));
  }

  private reportLoss(): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onLost();
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = window.setTimeout(() => this.reportLoss(), HEARTBEAT_TIMEOUT_MS);
  }

  private async receiveSignal(signal: ServerSignal): Promise<void> {
    this.restartHeartbeatTimer();
    if (signal.type === 'joined') {
      this.media = new MediaConnection(signal.iceConfiguration, {
        onConnected: this.listener.onConnected,
        onFailure: () => this.reportLoss(),
      });
      this.send({ type: 'publishOffer', sdp: await this.media.createPublishOffer() });
    } else if (signal.type === 'publishAnswer') {
      await this.media?.acceptPublishAnswer(signal.sdp);
    } else if (signal.type === 'subscribeOffer' && this.media) {
      this.send({ type: 'subscribeAnswer', sdp: await this.media.answerSubscribeOffer(signal) });
    }
    if (!this.isClosed) this.listener.onSignal(signal);
  }
}
