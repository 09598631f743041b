import { once } from 'node:events';
import { WebSocket } from 'ws';

const REQUEST_TIMEOUT_MS = 10_000;
const KEEPALIVE_INTERVAL_MS = 10_000;

export interface JanusStream {
  mid: string;
  type: string;
  feed_id?: number;
  send?: boolean;
}

export interface JanusMessage {
  janus: string;
  transaction?: string;
  /** The handle that an event concerns. */
  sender?: number;
  data?: { id: number };
  error?: { code: number };
  plugindata?: { data: { error_code?: number; streams?: JanusStream[] } };
  jsep?: { type: 'offer' | 'answer'; sdp: string };
}

/** Janus's reason is omitted: it can quote a client's description. */
export class JanusError extends Error {
  override readonly name = 'JanusError';

  constructor(readonly code: number) {
    super(`Janus refused a request with error code ${code}`);
  }
}

interface PendingRequest {
  /** A plugin acknowledges a request before it answers. A keepalive has no other answer. */
  endsWithAck: boolean;
  settle(result: JanusMessage | Error): void;
}

interface SessionListener {
  /** Receives every message, answers included, in order of arrival. */
  onMessage(message: JanusMessage): void;
  onClose(error: Error): void;
}

/** A session of Janus's WebSocket API. Janus ends it and its handles when the socket closes. */
export class JanusSession {
  private readonly socket: WebSocket;
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private lastTransactionId = 0;
  private sessionId: number | undefined;

  constructor(
    url: string,
    private readonly apiSecret: string | undefined,
    private readonly listener: SessionListener,
  ) {
    this.socket = new WebSocket(url, 'janus-protocol', {
      handshakeTimeout: REQUEST_TIMEOUT_MS,
      perMessageDeflate: false,
    });
    const keepaliveTimer = setInterval(() => {
      this.sendRequest({ janus: 'keepalive' }).catch(() => this.close());
    }, KEEPALIVE_INTERVAL_MS);
    let cause: unknown;
    this.socket.on('error', error => (cause = error));
    this.socket.on('message', (data: Buffer) => {
      try {
        this.receiveMessage(JSON.parse(data.toString()) as JanusMessage);
      } catch (error) {
        cause = error;
        this.close();
      }
    });
    this.socket.on('close', () => {
      clearInterval(keepaliveTimer);
      const error = new Error('The connection to JANUS_URL closed', { cause });
      listener.onClose(error);
      for (const request of this.pendingRequests.values()) request.settle(error);
    });
  }

  async open(): Promise<void> {
    await once(this.socket, 'open');
    this.sessionId = (await this.sendRequest({ janus: 'create' })).data?.id;
  }

  async attachHandle(): Promise<number> {
    const { data } = await this.sendRequest({ janus: 'attach', plugin: 'janus.plugin.videoroom' });
    return Number(data?.id);
  }

  async detachHandle(handleId: number): Promise<void> {
    await this.sendRequest({ janus: 'detach', handle_id: handleId });
  }

  sendToPlugin(handleId: number, body: object, jsep?: JanusMessage['jsep']): Promise<JanusMessage> {
    return this.sendRequest({ janus: 'message', handle_id: handleId, body, jsep });
  }

  close(): void {
    this.socket.terminate();
  }

  private sendRequest(request: { janus: string } & Record<string, unknown>): Promise<JanusMessage> {
    if (this.socket.readyState !== WebSocket.OPEN)
      return Promise.reject(new Error('The connection to JANUS_URL is not open'));
    const transaction = String((this.lastTransactionId += 1));
    return new Promise((resolve, reject) => {
      // Janus's state is unknown after an unanswered request, and closing stops all forwarding.
      const timeoutTimer = setTimeout(() => this.close(), REQUEST_TIMEOUT_MS);
      this.pendingRequests.set(transaction, {
        endsWithAck: request.janus === 'keepalive',
        settle: result => {
          clearTimeout(timeoutTimer);
          this.pendingRequests.delete(transaction);
          if (result instanceof Error) reject(result);
          else resolve(result);
        },
      });
      const envelope = { transaction, session_id: this.sessionId, apisecret: this.apiSecret };
      this.socket.send(JSON.stringify({ ...request, ...envelope }));
    });
  }

  private receiveMessage(message: JanusMessage): void {
    this.listener.onMessage(message);
    const request = this.pendingRequests.get(message.transaction ?? '');
    if (!request || (message.janus === 'ack' && !request.endsWithAck)) return;
    const errorCode = message.error?.code ?? message.plugindata?.data.error_code;
    request.settle(errorCode === undefined ? message : new JanusError(errorCode));
  }
}
