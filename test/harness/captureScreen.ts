import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { REPOSITORY_DIRECTORY } from '../support/paths';
import { writeContactSheet } from './contactSheet';
import { applyVariant, DEFAULT_VARIANT, selectVariants } from './screenVariants';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY || path.join(REPOSITORY_DIRECTORY, 'screenshots');
const VARIANTS = selectVariants(process.env.SCREENSHOT_VARIANTS || 'light,dark');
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

/**
 * Writes `variants/<name>-<variant>.png` for each selected variant and the contact sheet
 * `<name>.png`, and restores the viewport, the font scale and the light theme of `page`.
 */
export async function captureScreen(page: Page, name: string) {
  const variantDirectory = path.join(OUTPUT_DIRECTORY, 'variants');
  await mkdir(variantDirectory, { recursive: true });
  const viewport = page.viewportSize()!;
  const auditedThemes = new Set<string>();
  const frames: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, { viewport, ...variant });
    const fileName = `${name}-${variant.name}.png`;
    const frame = await captureStableFrame(page);
    frames.push(frame);
    await writeFile(path.join(variantDirectory, fileName), frame);
    if (process.env.SCREENSHOT_AXE === '1' && !auditedThemes.has(variant.theme)) {
      auditedThemes.add(variant.theme);
      expect.soft(await listAccessibilityViolations(page), `violations in ${fileName}`).toEqual([]);
    }
  }
  await applyVariant(page, { viewport, ...DEFAULT_VARIANT });
  await writeContactSheet(frames, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
