import { clubRoutes, eventRoutes, type EventInput } from '@derkenar/contract';
import type { Page } from '@playwright/test';
import { expect } from '../harness/fixtures';
import type { Reader } from '../harness/readers';
import { getButton } from './postSteps';

const MINUTE_MS = 60_000;

export const MEDIA_PERMISSIONS = ['camera', 'microphone'];

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function createClub(admin: Reader, members: Reader[], name = `Kulüp ${admin.handle}`) {
  const club = await admin.call(clubRoutes.createClub, {
    body: { name, description: '', city: 'İstanbul', joinMode: 'open', meetsOnline: true },
  });
  for (const member of members)
    await member.call(clubRoutes.joinClub, { params: { id: club.id }, body: {} });
  return club;
}

/** Creates a 90-minute online event that starts in `minuteCount` minutes. */
export function createEvent(
  admin: Reader,
  clubId: string,
  minuteCount: number,
  fields: Partial<EventInput> = {},
) {
  const startMs = Date.now() + minuteCount * MINUTE_MS;
  return admin.call(eventRoutes.createEvent, {
    params: { id: clubId },
    body: {
      title: 'Raif Efendi’nin Defteri',
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(startMs + 90 * MINUTE_MS).toISOString(),
      mode: 'online',
      description: '',
      ...fields,
    },
  });
}

/** Opens the date or time field named `label` and picks `value`. */
export async function pickValue(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await getButton(page, 'Bitti').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Goes from the Event page through the entry step, with the camera on unless a device is denied. */
export async function enterMeeting(page: Page) {
  await getButton(page, 'Toplantıya katıl').click();
  const joinButton = getButton(page, /^(Şimdi|Dinleyici olarak) katıl$/);
  await expect(joinButton).toBeEnabled();
  if (await getButton(page, 'Şimdi katıl').isVisible())
    await page.getByRole('switch', { name: 'Kamera' }).click();
  await joinButton.click();
}

export function getTile(page: Page, name: string) {
  return page.frameLocator('iframe').getByRole('listitem').filter({ hasText: name });
}

export async function expectPlayingVideo(page: Page, name: string) {
  const video = getTile(page, name).locator('video');
  const countFrames = () =>
    video.evaluate(
      (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
    );
  await expect
    .poll(countFrames, { message: `video frames of ${name}`, timeout: 30_000 })
    .toBeGreaterThan(3);
}
