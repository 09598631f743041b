import { expect, test } from 'vitest';
import { removeCandidates } from './clientDescription';
import { createTurnServer } from './turnServer';

test('offers no ICE server by default, and expiring credentials with TURN_URLS', () => {
  expect(createTurnServer({}).createIceConfiguration('7').iceServers).toEqual([]);
  const TURN_URLS = 'turn:turn.example:3478';
  expect(() => createTurnServer({ TURN_URLS })).toThrow('TURN_SECRET is required with TURN_URLS');
  const turnServer = createTurnServer({ TURN_URLS, TURN_SECRET: 's'.repeat(32) });
  expect(turnServer.createIceConfiguration('7').iceServers).toMatchObject([
    { urls: [TURN_URLS], username: expect.stringMatching(/^\d{10}:7$/) },
  ]);
});

test('removes the addresses that a client’s description names', () => {
  const sdp =
    'a=mid:0\r\na=candidate:1 1 udp 1 192.0.2.9 9 typ host\r\na=end-of-candidates\r\na=rtcp-mux\r\n';
  expect(removeCandidates(sdp)).toBe('a=mid:0\r\na=rtcp-mux\r\n');
});
