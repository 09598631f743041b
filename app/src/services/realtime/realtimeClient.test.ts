import { focusManager } from '@tanstack/react-query';
import { createFakeSocket, getFakeSocket } from '../../../testing/fakeSocket';
import { createRealtimeClient } from './realtimeClient';

const onUnauthorized = jest.fn();
let stopClient: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  onUnauthorized.mockClear();
  stopClient = createRealtimeClient({
    apiUrl: 'https://derkenar.test/api',
    token: 'token',
    getLocale: () => 'tr',
    onUnauthorized,
  }).start();
});

afterEach(() => {
  stopClient();
  jest.useRealTimers();
});

test("connects under apiUrl's path", () => {
  expect(createFakeSocket).toHaveBeenLastCalledWith(
    'https://derkenar.test',
    expect.objectContaining({ path: '/api/socket.io' }),
  );
});

test('retries after each refusal until the token is unauthorized', () => {
  const socket = getFakeSocket();
  socket.receive('disconnect', 'io server disconnect');
  jest.runAllTimers();
  for (const code of ['service_unavailable', 'unauthorized']) {
    socket.receive('connect_error', new Error(code));
    jest.runAllTimers();
  }
  expect(socket.connect).toHaveBeenCalledTimes(3);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('reconnects on return to the foreground, and never after it is stopped', () => {
  const socket = getFakeSocket();
  focusManager.setFocused(true);
  expect(socket.connect).toHaveBeenCalledTimes(2);

  socket.receive('connect_error', new Error('service_unavailable'));
  stopClient();
  focusManager.setFocused(undefined);
  jest.runAllTimers();
  expect(socket.connect).toHaveBeenCalledTimes(2);
});
