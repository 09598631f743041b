import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { REPOSITORY_DIRECTORY } from '../support/paths';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY || path.join(REPOSITORY_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 12;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns the first frame that equals its predecessor, or the last of an endless animation. */
async function captureStableFrame(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function listAccessibilityViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })})`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Writes `<name>-light.png` and `<name>-dark.png`, and leaves `page` in the light scheme. */
export async function captureScreen(page: Page, name: string) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}.png`;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await captureStableFrame(page));
    if (process.env.SCREENSHOT_AXE === '1') {
      expect.soft(await listAccessibilityViolations(page), `violations in ${fileName}`).toEqual([]);
    }
  }
}
