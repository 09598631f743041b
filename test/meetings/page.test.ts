import { once } from 'node:events';
import { createServer } from 'node:http';
import { meetingPageMessageSchema, meetingRoutes, userRoutes } from '@derkenar/contract';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { uploadPhoto } from '@derkenar/server/testing/photos';
import { afterAll, expect, test, vi } from 'vitest';
import { expectMedia, MEDIA_TEST_OPTIONS } from './conformance';
import {
  findTile,
  launchMeetingBrowser,
  readSelectedCandidates,
  readStatistics,
} from './meetingBrowser';
import { createMeeting, startMeetingServer, waitForAssertion } from './meetingServer';
import { joinBySocket, PRESENCE } from './signalClient';

// Stands for the app: it frames the URL in its own fragment, and records the page's messages.
const parentServer = createServer((_request, response) =>
  response.setHeader('content-type', 'text/html').end(`
    <iframe allow="camera; microphone; autoplay"></iframe>
    <script>
      messages = [];
      onmessage = event => messages.push(JSON.parse(event.data));
      document.querySelector('iframe').src = decodeURIComponent(location.hash.slice(1));
    </script>`),
).listen(0, LOOPBACK_ADDRESS);
await once(parentServer, 'listening');
afterAll(() => void parentServer.close());
const parentOrigin = `http://${LOOPBACK_ADDRESS}:${parentServer.address().port}`;
const server = await startMeetingServer({ CORS_ORIGINS: parentOrigin });
const openPage = await launchMeetingBrowser();

test('only CORS_ORIGINS may frame the page', async () => {
  const { headers } = await server.app.inject('/meeting/');
  expect(headers['content-security-policy'].split(';')).toContain(
    `frame-ancestors ${parentOrigin}`,
  );
});

test('obeys the app’s commands and reports its state', MEDIA_TEST_OPTIONS, async () => {
  const { readers, createToken, callAsAdmin } = await createMeeting(server, ['Zeynep', 'Mert']);
  const adminClient = await joinBySocket(server, (await createToken(readers[0])).token);
  vi.setSystemTime(Date.now() - 6 * 60_000);
  const { url: expiredUrl } = await createToken(readers[1]).finally(vi.useRealTimers);
  const page = await openPage(`${parentOrigin}/#${encodeURIComponent(expiredUrl)}`);
  const expectMessage = (expected: object) =>
    waitForAssertion(async () => {
      const message = await page.evaluate(() => window.messages.at(-1));
      expect(meetingPageMessageSchema.parse(message)).toMatchObject(expected);
    }, 50);
  const sendCommand = (command: object) =>
    page.evaluate(json => frames[0].postMessage(json, '*'), JSON.stringify(command));
  async function runCommand(command: object, expectedState: object) {
    await sendCommand(command);
    await expectMessage({ state: expectedState });
  }
  const expectPresence = (expected: object) => adminClient.expectParticipants([{}, expected]);

  await expectMessage({ type: 'ready' });
  await sendCommand({ type: 'join', locale: 'en', isMicrophoneOn: true, isCameraOn: false });
  await page.waitForFunction(() => window.messages.some(({ type }) => type === 'tokenExpired'));
  await runCommand(
    { type: 'setToken', token: (await createToken(readers[1])).token },
    { status: 'connected', microphone: 'on', camera: 'off', listenOnlyReason: null },
  );
  const frame = page.frameLocator('iframe');
  await frame.getByText('You', { exact: true }).waitFor();
  expect(await frame.getByRole('button').count()).toBe(0);

  await runCommand({ type: 'setCamera', isOn: true }, { camera: 'on' });
  await runCommand({ type: 'flipCamera' }, { camera: 'on' });
  await runCommand(
    { type: 'setHand', isRaised: true },
    { participants: [{}, { isHandRaised: true }] },
  );
  await runCommand(
    { type: 'setForeground', isForeground: false },
    { microphone: 'off', camera: 'off' },
  );
  await expectPresence({ isMicrophoneOn: false, isCameraOn: false, isHandRaised: true });
  await runCommand(
    { type: 'setForeground', isForeground: true },
    { microphone: 'on', camera: 'on' },
  );
  await expectPresence({ isMicrophoneOn: true, isCameraOn: true });

  await callAsAdmin(meetingRoutes.muteParticipant, readers[1]);
  await expectMessage({
    state: { microphone: 'off', participants: [{}, { isMutedByAdmin: true }] },
  });
  await callAsAdmin(meetingRoutes.allowParticipantMicrophone, readers[1]);
  await expectMessage({
    state: { microphone: 'off', participants: [{}, { isMutedByAdmin: false }] },
  });
  await runCommand({ type: 'setMicrophone', isOn: true }, { microphone: 'on' });

  await runCommand(
    { type: 'leave' },
    { status: 'ended', endReason: 'left', microphone: 'off', camera: 'off' },
  );
  await adminClient.expectParticipants([{ isSelf: true }]);
});

test(
  'pages beyond six tiles, and receives video only for those on screen',
  MEDIA_TEST_OPTIONS,
  async () => {
    const markupName = `Defne "'><img src=a onerror=b()>&amp;<!--`;
    const names = [
      'Zeynep',
      'Mert Demir',
      'Selin Arslan',
      'Can Öz',
      markupName,
      'Ilgın',
      'irem',
      'Ece Aydın',
    ];
    const { readers, createToken } = await createMeeting(server, names);
    const photo = await uploadPhoto(readers[1]);
    const profile = await readers[1].call(userRoutes.getCurrentUser);
    await readers[1].call(userRoutes.saveProfile, {
      body: { ...profile, acceptsRules: true, avatarMediaId: photo.id },
    });
    const tokens = await Promise.all(readers.map(createToken));
    const page = await openPage(tokens.at(-1).url);
    await openPage(tokens[0].url);
    await expectMedia(page, 'Zeynep');
    const loopbackPair = { remote: { address: LOOPBACK_ADDRESS } };
    expect(await readSelectedCandidates(page)).toMatchObject([loopbackPair, loopbackPair]);

    for (const [index, { token }] of tokens.slice(1, -1).entries()) {
      const presence = { ...PRESENCE, isMicrophoneOn: index % 2 === 1, isHandRaised: index === 1 };
      await joinBySocket(server, token, { presence });
    }
    await findTile(page, 'Mert').locator('img').waitFor();
    await findTile(page, 'Selin').getByRole('img', { name: 'Söz istiyor' }).waitFor();
    await page.getByText('1 / 2').waitFor();
    expect(await page.locator('video').count()).toBe(6);
    expect(await findTile(page, 'Defne').locator('bdi').textContent()).toBe(markupName);

    await page.getByRole('button', { name: 'Sonraki sayfa' }).click();
    await findTile(page, 'irem').waitFor();
    expect(await page.locator('video').count()).toBe(2);
    let lastVideoChange;
    await waitForAssertion(async () => {
      const streams = (await readStatistics(page)).filter(({ type }) => type === 'inbound-rtp');
      const packetCounts = Object.fromEntries(
        streams.map(stream => [stream.kind, stream.packetsReceived]),
      );
      if (packetCounts.video !== lastVideoChange?.video) lastVideoChange = packetCounts;
      expect(packetCounts.audio).toBeGreaterThan(lastVideoChange.audio + 40);
    });
    await page.getByRole('button', { name: 'Önceki sayfa' }).click();
    await expectMedia(page, 'Zeynep');

    const outsider = await createMeeting(server, ['Ali']);
    const { token } = await outsider.createToken(outsider.readers[0]);
    const avatarUrl = `/meeting/avatars/${readers[1].id}`;
    expect((await server.app.inject(avatarUrl)).statusCode).toBe(401);
    const headers = { authorization: `Bearer ${token}` };
    expect((await server.app.inject({ url: avatarUrl, headers })).statusCode).toBe(404);
  },
);
