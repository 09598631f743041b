import type { Page } from '@playwright/test';

export interface ScreenVariant {
  name: string;
  theme: 'light' | 'dark' | 'black';
  /** By default, the viewport that the script opened. */
  viewport?: { width: number; height: number };
  fontScale?: number;
}

export const DEFAULT_VARIANT: ScreenVariant = { name: 'light', theme: 'light' };

const VARIANTS: ScreenVariant[] = [
  DEFAULT_VARIANT,
  { name: 'dark', theme: 'dark' },
  { name: 'black', theme: 'black' },
  { name: '430', theme: 'light', viewport: { width: 430, height: 932 } },
  { name: '320', theme: 'light', viewport: { width: 320, height: 640 } },
  { name: 'text200', theme: 'light', viewport: { width: 360, height: 844 }, fontScale: 2 },
  { name: 'tablet', theme: 'light', viewport: { width: 820, height: 1024 } },
];

/** Returns the variants named by `selection`: "all", or names separated by commas. */
export function selectVariants(selection: string): ScreenVariant[] {
  if (selection === 'all') return VARIANTS;
  return selection.split(',').map(name => {
    const variant = VARIANTS.find(candidate => candidate.name === name);
    if (variant) return variant;
    const names = VARIANTS.map(candidate => candidate.name).join(', ');
    throw new Error(`SCREENSHOT_VARIANTS must be "all" or a list of ${names}, received "${name}"`);
  });
}

export async function applyVariant(page: Page, { theme, viewport, fontScale = 1 }: ScreenVariant) {
  // The app reads its theme again only when the colour scheme changes.
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(
    async detail => {
      document.documentElement.dataset.unframed = '';
      window.dispatchEvent(new CustomEvent('emulatedisplay', { detail }));
      await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    },
    { fontScale, isBlack: theme === 'black' },
  );
  if (viewport) await page.setViewportSize(viewport);
  if (theme !== 'light') await page.emulateMedia({ colorScheme: 'dark' });
}
