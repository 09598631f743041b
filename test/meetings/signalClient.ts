import { once } from 'node:events';
import { onTestFinished, expect } from 'vitest';
import { WebSocket } from 'ws';
import { waitForAssertion } from './meetingServer';

export const PRESENCE = {
  isMicrophoneOn: true,
  isCameraOn: false,
  isHandRaised: false,
  isListenOnly: false,
};

/**
 * Joins without media. `outcome` is `joined`, `tokenExpired`, `closed` or the reason of a refusal.
 * A string, as `join` or for `send`, is sent as it is.
 */
export async function joinBySocket(server: { url: string }, token: string, join = {}) {
  const socket = new WebSocket(`${server.url}/meeting/socket`);
  onTestFinished(() => socket.terminate());
  const signals = {};
  socket.on('message', data => {
    const signal = JSON.parse(String(data));
    signals[signal.type] = signal;
  });
  const endReason = once(socket, 'close').then(() => signals.end?.reason);
  const send = (signal: object | string) =>
    socket.send(typeof signal === 'string' ? signal : JSON.stringify(signal));
  await once(socket, 'open');
  send(
    typeof join === 'string'
      ? join
      : { type: 'join', token, isRejoin: false, presence: PRESENCE, ...join },
  );
  await Promise.race([once(socket, 'message'), endReason]);
  return {
    outcome: signals.end?.reason ?? Object.keys(signals)[0] ?? 'closed',
    /** The latest signal of each type. */
    signals,
    endReason,
    send,
    leave: () => socket.close(),
    expectParticipants: (expected: object[]) =>
      waitForAssertion(
        () => expect(signals.participants?.participants).toMatchObject(expected),
        10,
      ),
  };
}
