import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import {
  DEFAULT_LOCALE,
  ERROR_STATUSES,
  getErrorMessage,
  type ErrorCode,
} from '@derkenar/contract';

export interface RecordedRequest {
  /** The method and URL, such as `PUT /posts/7/like`. */
  line: string;
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON, and otherwise text. */
  body: unknown;
}

/** `timeout` never answers. `drop` closes the connection after reading the whole request. */
export type FakeReply =
  'timeout' | 'drop' | { status: number; body?: unknown; headers?: Record<string, string> };

type Responder = (request: RecordedRequest) => FakeReply | Promise<FakeReply>;

interface FakeApi {
  url: string;
  requests: RecordedRequest[];
  /** Scripts the replies to the next requests whose `line` starts with `linePrefix`, in order. */
  queueReplies: (linePrefix: string, ...replies: (FakeReply | Responder)[]) => void;
  close: () => Promise<void>;
}

/** Returns the API's reply for `code`, with its status and Turkish message. */
export function createErrorReply(code: ErrorCode, headers?: Record<string, string>): FakeReply {
  return {
    status: ERROR_STATUSES[code],
    body: { code, message: getErrorMessage(code, DEFAULT_LOCALE) },
    headers,
  };
}

function sendReply(response: ServerResponse, reply: FakeReply): void {
  if (reply === 'timeout') return;
  if (reply === 'drop') {
    response.destroy();
    return;
  }
  response
    .writeHead(reply.status, { 'Content-Type': 'application/json', ...reply.headers })
    .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
}

/** Starts an HTTP server on a free loopback port that records requests and sends scripted replies. */
export async function startFakeApi(
  getDefaultReply: Responder = () => createErrorReply('not_found'),
): Promise<FakeApi> {
  const requests: RecordedRequest[] = [];
  const script: { linePrefix: string; reply: FakeReply | Responder }[] = [];

  async function getReply(message: IncomingMessage): Promise<FakeReply> {
    const { method, url, headers } = message;
    const content = await text(message).catch(() => null);
    if (content === null) return 'drop';
    const body: unknown =
      headers['content-type'] === 'application/json' ? JSON.parse(content) : content;
    const request = { line: `${method} ${url}`, headers, body };
    requests.push(request);
    const index = script.findIndex(step => request.line.startsWith(step.linePrefix));
    const [step] = index < 0 ? [] : script.splice(index, 1);
    const reply = step?.reply ?? getDefaultReply;
    return typeof reply === 'function' ? reply(request) : reply;
  }

  const server = createServer((message, response) => {
    void getReply(message).then(reply => sendReply(response, reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    queueReplies: (linePrefix, ...replies) => {
      script.push(...replies.map(reply => ({ linePrefix, reply })));
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
