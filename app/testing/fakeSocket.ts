import { EventEmitter } from 'node:events';

/** Stands in for Socket.IO's client. `receive` delivers an event as if the server had sent it. */
class FakeSocket extends EventEmitter {
  active = false;
  connected = false;
  readonly connect = jest.fn(() => Object.assign(this, { active: true }));
  readonly disconnect = jest.fn(() => Object.assign(this, { active: false, connected: false }));

  receive(event: string, ...payload: unknown[]): void {
    if (event === 'connect') this.connected = true;
    if (event === 'disconnect' || event === 'connect_error')
      Object.assign(this, { active: false, connected: false });
    super.emit(event, ...payload);
  }
}

export const createFakeSocket = jest.fn(() => new FakeSocket());

/** Returns the socket that the app created last. */
export function getFakeSocket(): FakeSocket {
  return createFakeSocket.mock.results.at(-1)?.value;
}
