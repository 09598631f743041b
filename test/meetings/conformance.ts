import { meetingRoutes, relationshipRoutes } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { expect, test } from 'vitest';
import { findTile, readInboundStatistics, readStatistics, type OpenPage } from './meetingBrowser';
import { createMeeting, waitForAssertion, type MeetingServer } from './meetingServer';

export const MEDIA_TEST_OPTIONS = { timeout: 240_000 };

/** Opens a new meeting's page for each name. The first is the club's admin. */
export async function joinMeeting(server: MeetingServer, openPage: OpenPage, names: string[]) {
  const meeting = await createMeeting(server, names);
  const participants = await Promise.all(
    meeting.readers.map(async reader => {
      const { url } = await meeting.createToken(reader);
      return { ...reader, url, page: await openPage(url) };
    }),
  );
  return { ...meeting, participants };
}

/** Waits until `page` decodes more of the named participant's video, and hears more of their audio. */
export async function expectMedia(page: Page, name: string) {
  let first;
  await waitForAssertion(async () => {
    const { audio, video } = await readInboundStatistics(page, name);
    expect(audio && video, `inbound streams of ${name}`).toBeDefined();
    if (first?.video.trackIdentifier !== video.trackIdentifier) first = { audio, video };
    expect(video.framesDecoded).toBeGreaterThan(first.video.framesDecoded + 2);
    expect(audio.packetsReceived).toBeGreaterThan(first.audio.packetsReceived);
    expect(audio.totalAudioEnergy).toBeGreaterThan(first.audio.totalAudioEnergy);
  });
}

export function expectMediaBetween(participants: { page: Page; name: string }[]) {
  return Promise.all(
    participants.flatMap(receiver =>
      participants
        .filter(sender => sender !== receiver)
        .map(sender => expectMedia(receiver.page, sender.name)),
    ),
  );
}

/** Waits for a span in which `page` decodes 15 frames, and only the given numbers of streams arrive. */
async function expectActiveStreams(page: Page, expectedCounts: { audio: number; video: number }) {
  const readStreams = async () =>
    (await readStatistics(page)).filter(({ type }) => type === 'inbound-rtp');
  await waitForAssertion(async () => {
    const earlierStreams = await readStreams();
    const getGrowth = (stream, counter) =>
      stream[counter] - (earlierStreams.find(({ id }) => id === stream.id)?.[counter] ?? 0);
    const activeKinds = await waitForAssertion(async () => {
      const streams = await readStreams();
      expect(streams.some(stream => getGrowth(stream, 'framesDecoded') >= 15)).toBe(true);
      return streams
        .filter(stream => getGrowth(stream, 'packetsReceived') > 0)
        .map(({ kind }) => kind);
    });
    const countStreams = (kind: string) =>
      activeKinds.filter(activeKind => activeKind === kind).length;
    expect({ audio: countStreams('audio'), video: countStreams('video') }).toEqual(expectedCounts);
  });
}

interface Engine {
  server: MeetingServer;
  openPage: OpenPage;
  /** Ends the process that carries the media. It must then come back. */
  crashEngine(): Promise<void>;
}

/** What every media engine must do, as Chromium's WebRTC statistics show it. */
export function defineConformanceTests({ server, openPage, crashEngine }: Engine) {
  test(
    'three participants exchange media, which a mute, a block and a removal stop',
    MEDIA_TEST_OPTIONS,
    async () => {
      const meeting = await joinMeeting(server, openPage, ['Zeynep', 'Mert', 'Selin']);
      const [admin, mert, selin] = meeting.participants;
      await expectMediaBetween(meeting.participants);
      expect(await admin.page.locator('video').count()).toBe(3);

      // This page never learns of its mute and keeps sending, so only the server can stop the audio.
      await mert.page.evaluate(() => (window.ignoredSignalType = 'participants'));
      await meeting.callAsAdmin(meetingRoutes.muteParticipant, mert);
      await expectActiveStreams(selin.page, { audio: 1, video: 2 });
      await findTile(selin.page, 'Mert').getByRole('img', { name: 'Mikrofonu kapalı' }).waitFor();
      await mert.page.getByRole('button', { name: 'Mikrofon', pressed: true }).click();
      await mert.page.evaluate(() => (window.ignoredSignalType = undefined));
      await meeting.callAsAdmin(meetingRoutes.allowParticipantMicrophone, mert);

      await selin.call(relationshipRoutes.blockUser, { params: mert });
      await Promise.all(
        [mert, selin].map(({ page }) => expectActiveStreams(page, { audio: 1, video: 1 })),
      );
      expect(await findTile(mert.page, 'Selin').count()).toBe(0);
      await selin.call(relationshipRoutes.unblockUser, { params: mert });
      await mert.page.getByRole('button', { name: 'Mikrofon', pressed: false }).click();

      await meeting.callAsAdmin(meetingRoutes.removeParticipant, selin);
      const removalNotice = selin.page.getByText('Bir yönetici seni bu toplantıdan çıkardı.');
      await removalNotice.waitFor();
      await selin.page.reload();
      await removalNotice.waitFor();
      expect(await meeting.getTokenOutcome(selin)).toMatchObject({ code: 'removed_from_meeting' });
      await expectActiveStreams(admin.page, { audio: 1, video: 1 });

      await meeting.callAsAdmin(meetingRoutes.readmitParticipant, selin);
      await selin.page.reload();
      await expectMediaBetween(meeting.participants);
    },
  );

  test(
    'keeps video in sync with audio, and restores both after the engine crashes',
    MEDIA_TEST_OPTIONS,
    async () => {
      const { participants } = await joinMeeting(server, openPage, ['Zeynep', 'Mert']);
      const [{ page }, mert] = participants;
      await expectMedia(page, 'Mert');
      await findTile(page, 'Mert').getByRole('img', { name: 'Konuşuyor' }).waitFor();

      // Audio is delayed by 400 ms. Video follows only if sender reports relate the two clocks.
      await page.evaluate(() => {
        const [audioReceiver] = window.peerConnections.at(-1).getReceivers();
        audioReceiver.jitterBufferTarget = 400;
      });
      let previous = await readInboundStatistics(page, 'Mert');
      await waitForAssertion(async () => {
        const earlier = previous;
        const { audio, video } = (previous = await readInboundStatistics(page, 'Mert'));
        const videoDelaySeconds =
          (video.jitterBufferDelay - earlier.video.jitterBufferDelay) /
          (video.jitterBufferEmittedCount - earlier.video.jitterBufferEmittedCount);
        expect(videoDelaySeconds).toBeGreaterThan(0.25);
        expect(
          Math.abs(audio.estimatedPlayoutTimestamp - video.estimatedPlayoutTimestamp),
        ).toBeLessThan(80);
      });

      await mert.page.getByRole('button', { name: 'Kamera', pressed: true }).click();
      await waitForAssertion(async () =>
        expect(await readInboundStatistics(page, 'Mert')).toEqual({}),
      );
      await mert.page.getByRole('button', { name: 'Kamera', pressed: false }).click();
      await expectMedia(page, 'Mert');

      const connectionCount = await page.evaluate(() => window.peerConnections.length);
      await crashEngine();
      await page.waitForFunction(count => window.peerConnections.length > count, connectionCount);
      await expectMediaBetween(participants);
    },
  );

  test(
    'a member who denies the camera joins listen-only with a notice',
    MEDIA_TEST_OPTIONS,
    async () => {
      const { readers, createToken } = await createMeeting(server, ['Zeynep', '<b>Ece</b>']);
      const adminPage = await openPage((await createToken(readers[0])).url);
      const listenerPage = await openPage((await createToken(readers[1])).url, []);
      await listenerPage.getByText('Yalnızca dinliyorsun.').waitFor();
      await expectMedia(listenerPage, 'Zeynep');
      expect(await findTile(adminPage, 'Ece').textContent()).toContain('<b>Ece</b> · Dinleyici');
    },
  );
}
