import type { ThemeColors } from './colors';

/** The colour token of each `tone` that Text and Icon accept. */
export const foregroundTones = {
  default: 'text',
  secondary: 'textSecondary',
  primary: 'primary',
  link: 'link',
  error: 'error',
  success: 'success',
  warning: 'warning',
  onPrimary: 'onPrimary',
  onError: 'onError',
  onHero: 'onHero',
} as const satisfies Record<string, keyof ThemeColors>;

export type ForegroundTone = keyof typeof foregroundTones;

/** Tinted background and foreground pairs, as in tags. */
export const surfaceTones = {
  neutral: { background: 'inset', foreground: 'secondary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'errorSurface', foreground: 'error' },
} as const satisfies Record<string, { background: keyof ThemeColors; foreground: ForegroundTone }>;

export type SurfaceTone = keyof typeof surfaceTones;
