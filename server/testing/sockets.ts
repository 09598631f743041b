import type { FastifyInstance } from 'fastify';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Makes a test server listen on a free loopback port, and returns its URL. */
export function listenOnLoopback({ app }: { app: FastifyInstance }) {
  return app.listen({ host: '127.0.0.1', port: 0 });
}

/** Resolves with the first argument of the next `event`. Call it before causing the event. */
export function waitForEvent<Payload = unknown>(socket: Socket, event: string) {
  return new Promise<Payload>(resolve => socket.once(event, resolve));
}

/** Starts to connect a socket that never reconnects and closes with the running test. */
export function openSocket(url: string, token: unknown) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const receivedEvents: { event: string; payload: unknown }[] = [];
  socket.onAny((event: string, payload: unknown) => receivedEvents.push({ event, payload }));
  return Object.assign(socket, { receivedEvents });
}

/** Like `openSocket`, but waits for the connection, and rejects with the server's refusal. */
export async function connectSocket(url: string, token: unknown) {
  const socket = openSocket(url, token);
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}
