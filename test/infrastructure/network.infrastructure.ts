import {
  configureNetwork,
  MEDIA_ADDRESS,
  MEDIA_INTERFACE,
  setPacketLoss,
} from '@derkenar/dev-server/mediaServers/isolatedNetwork';
import { expect, onTestFinished, test } from 'vitest';
import { expectMediaBetween, joinMeeting, MEDIA_TEST_OPTIONS } from '../meetings/conformance';
import { findTile, launchMeetingBrowser, readInboundStatistics } from '../meetings/meetingBrowser';
import { startMeetingServer, waitForAssertion } from '../meetings/meetingServer';

const server = await startMeetingServer(
  { MEETING_PUBLIC_HOST: MEDIA_ADDRESS, MEETING_BIND_ADDRESS: MEDIA_ADDRESS },
  MEDIA_ADDRESS,
);
const openPage = await launchMeetingBrowser(MEDIA_ADDRESS);

function setSourceAddress(address: string) {
  configureNetwork('ip', `address replace ${address}/32 dev ${MEDIA_INTERFACE}`);
  configureNetwork(
    'ip',
    `route replace table local local ${MEDIA_ADDRESS} dev ${MEDIA_INTERFACE} src ${address}`,
  );
}

test('reconnects after the client’s address changes', MEDIA_TEST_OPTIONS, async () => {
  onTestFinished(() => setSourceAddress(MEDIA_ADDRESS));
  setSourceAddress('192.0.2.2');
  const { participants } = await joinMeeting(server, openPage, ['Zeynep', 'Mert']);
  await expectMediaBetween(participants);

  // Sockets on the old address end without any packet, as when a phone leaves its Wi-Fi.
  setSourceAddress('192.0.2.3');
  configureNetwork('ip', `address delete 192.0.2.2/32 dev ${MEDIA_INTERFACE}`);
  for (const { page } of participants)
    await page.waitForFunction(() => window.peerConnections.length > 2);
  await expectMediaBetween(participants);
  expect(await participants[0].page.getByRole('listitem').count()).toBe(2);
});

test(
  'repairs 5% loss by retransmission, and pauses video under heavy loss',
  MEDIA_TEST_OPTIONS,
  async () => {
    onTestFinished(() => setPacketLoss(0));
    const { participants } = await joinMeeting(server, openPage, ['Zeynep', 'Mert']);
    const [{ page }] = participants;
    await expectMediaBetween(participants);

    setPacketLoss(5);
    const { video: earlier } = await readInboundStatistics(page, 'Mert');
    await waitForAssertion(async () => {
      const { video } = await readInboundStatistics(page, 'Mert');
      // A loss that is not repaired costs a key frame.
      const keyFrameCount = video.keyFramesDecoded - earlier.keyFramesDecoded;
      expect(video.nackCount).toBeGreaterThan(earlier.nackCount + 3);
      expect(video.framesDecoded - earlier.framesDecoded).toBeGreaterThan(60 * (keyFrameCount + 1));
    });

    setPacketLoss(25);
    await page.getByText('Bağlantın zayıf.').waitFor({ timeout: 60_000 });
    await findTile(page, 'Mert').getByRole('img', { name: 'Konuşuyor' }).waitFor();
    setPacketLoss(0);
    await expectMediaBetween(participants);
  },
);
