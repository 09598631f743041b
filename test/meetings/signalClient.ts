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

/** Joins without media. `outcome` is `joined`, `tokenExpired`, `closed` or the reason of a refusal. */
export async function joinBySocket(server: { url: string }, token: string, join = {}) {
  const socket = new WebSocket(`${server.url}/meeting/socket`);
  onTestFinished(() => socket.terminate());
  const signals = {};
  socket.on('message', data => {
    const signal = JSON.parse(String(data));
    signals[signal.type] = signal;
  });
  const endReason = once(socket, 'close').then(() => signals.end?.reason);
  const send = (signal: object) => socket.send(JSON.stringify(signal));
  await once(socket, 'open');
  send({ type: 'join', token, isRejoin: false, presence: PRESENCE, ...join });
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
