import type { CDPSession, Page } from '@playwright/test';

export interface ScreenVariant {
  name: string;
  theme: 'light' | 'dark' | 'black';
  /** By default, the viewport that the script opened. */
  viewport?: { width: number; height: number };
  /** The status bar and the home bar. */
  insets?: { top: number; bottom: number };
  fontScale?: number;
}

export const DEFAULT_VARIANT: ScreenVariant = { name: 'light', theme: 'light' };

// Each viewport needs its own insets: in a browser, useSafeAreaFrame updates only when they change.
const VARIANTS: ScreenVariant[] = [
  DEFAULT_VARIANT,
  { name: 'dark', theme: 'dark' },
  { name: 'black', theme: 'black' },
  {
    name: '430',
    theme: 'light',
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
  },
  {
    name: '320',
    theme: 'light',
    viewport: { width: 320, height: 640 },
    insets: { top: 20, bottom: 0 },
  },
  {
    name: 'text200',
    theme: 'light',
    viewport: { width: 360, height: 844 },
    insets: { top: 24, bottom: 16 },
    fontScale: 2,
  },
  {
    name: 'tablet',
    theme: 'light',
    viewport: { width: 820, height: 1024 },
    insets: { top: 24, bottom: 20 },
  },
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

// An override lasts only while its session is attached.
const sessionsByPage = new WeakMap<Page, CDPSession>();

async function setSafeAreaInsets(page: Page, insets = { top: 0, bottom: 0 }) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function applyVariant(
  page: Page,
  { theme, viewport, insets, fontScale = 1 }: ScreenVariant,
) {
  await page.evaluate(
    detail => {
      document.documentElement.dataset.unframed = '';
      window.dispatchEvent(new CustomEvent('emulatedisplay', { detail }));
    },
    { fontScale, isBlack: theme === 'black' },
  );
  // The app reads its theme again only when the colour scheme changes.
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  if (viewport) await page.setViewportSize(viewport);
  await setSafeAreaInsets(page, insets);
  if (theme !== 'light') await page.emulateMedia({ colorScheme: 'dark' });
}
