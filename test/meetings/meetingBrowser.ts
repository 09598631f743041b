import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import { buildMeetingPage } from '@derkenar/meeting/buildPage';
import { chromium, type Page } from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { findChromium } from '../harness/findChromium';
import { MEETING_CHROMIUM_ARGUMENTS } from './chromiumArguments';

/** A moving gradient, small enough that encoding it costs almost nothing. */
function createVideoFile(width = 96, height = 64, frameCount = 16) {
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => [
    Buffer.from('FRAME\n'),
    Buffer.alloc(width * height).map((_, index) => 2 * (index % width) + 16 * frameIndex),
    Buffer.alloc((width * height) / 2, 128),
  ]);
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\n`);
  return Buffer.concat([header, ...frames.flat()]);
}

/** Runs in the page. It records the peer connections, and can withhold one type of signal. */
function instrumentPage() {
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };
  window.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      this.addEventListener('message', event => {
        if (JSON.parse(event.data).type === window.ignoredSignalType)
          event.stopImmediatePropagation();
      });
    }
  };
}

/** Returns the WebRTC statistics of the page's open connections. */
export function readStatistics(page: Page) {
  return page.evaluate(async () => {
    const connections = window.peerConnections.filter(
      ({ signalingState }) => signalingState !== 'closed',
    );
    const reports = await Promise.all(connections.map(connection => connection.getStats()));
    return reports.flatMap(report => [...report.values()]);
  });
}

export function findTile(page: Page, name: string) {
  return page.getByRole('listitem').filter({ hasText: name });
}

/** Returns the inbound statistics of the tracks that the named participant's tile plays. */
export async function readInboundStatistics(page: Page, name: string) {
  const trackIds = await findTile(page, name)
    .locator('video')
    .evaluateAll(videos => videos[0]?.srcObject?.getTracks().map(track => track.id) ?? []);
  const inbound = (await readStatistics(page)).filter(
    stats => stats.type === 'inbound-rtp' && trackIds.includes(stats.trackIdentifier),
  );
  return Object.fromEntries(inbound.map(stats => [stats.kind, stats]));
}

/** Returns the candidates of the pair that each open connection uses. */
export async function readSelectedCandidates(page: Page) {
  const statistics = await readStatistics(page);
  const findStats = (id: string) => statistics.find(stats => stats.id === id);
  return statistics
    .filter(stats => stats.type === 'transport')
    .map(transport => findStats(transport.selectedCandidatePairId))
    .map(pair => ({
      local: findStats(pair.localCandidateId),
      remote: findStats(pair.remoteCandidateId),
    }));
}

export type OpenPage = Awaited<ReturnType<typeof launchMeetingBrowser>>;

/** Call it at a test file's top level. `localhost` resolves to `localhostAddress`. */
export async function launchMeetingBrowser(localhostAddress = LOOPBACK_ADDRESS) {
  const directory = await mkdtemp(path.join(tmpdir(), 'derkenar-camera-'));
  const videoPath = path.join(directory, 'camera.y4m');
  await Promise.all([writeFile(videoPath, createVideoFile()), buildMeetingPage()]);
  const browser = await chromium.launch({
    executablePath: await findChromium(),
    args: [
      ...MEETING_CHROMIUM_ARGUMENTS,
      `--use-file-for-fake-video-capture=${videoPath}`,
      `--host-resolver-rules=MAP localhost ${localhostAddress}, MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}, EXCLUDE ${localhostAddress}`,
    ],
  });
  afterAll(async () => {
    await browser.close();
    await rm(directory, { recursive: true });
  });

  return async function openPage(url: string, permissions = ['camera', 'microphone']) {
    const page = await browser.newPage({
      permissions,
      locale: 'tr-TR',
      viewport: { width: 320, height: 480 },
      reducedMotion: 'reduce',
    });
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    onTestFinished(async () => {
      await page.close();
      if (pageErrors.length > 0) throw pageErrors[0];
    });
    await page.addInitScript(instrumentPage);
    await page.goto(url);
    return page;
  };
}
