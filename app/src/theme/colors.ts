export const lightColors = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  /** Sheets, dialogs and toasts. */
  elevatedSurface: '#FFFFFF',
  /** A card inside a card, a tonal button or a neutral tag. */
  inset: '#F3F1ED',
  input: '#F3F1ED',
  muted: '#E8E4DD',
  tabTrack: '#E8E4DD',
  border: 'rgba(61, 40, 23, 0.1)',
  /** The outline of an unchecked checkbox, radio button or switch. */
  controlBorder: '#8B7355',
  switchThumb: '#FFFFFF',
  text: '#3D2817',
  textSecondary: '#6B5D4F',
  /** Mentions, URLs and margin notes. */
  link: '#A4482B',
  primary: '#3D2817',
  onPrimary: '#FFFFFF',
  /** Decoration only: its contrast is below 4.5:1. */
  accent: '#A08968',
  star: '#D97706',
  error: '#D4183D',
  onError: '#FFFFFF',
  errorSurface: '#FDECEF',
  success: '#047857',
  successSurface: '#E1F1EA',
  warning: '#8F4E08',
  warningSurface: '#FCEFD9',
  warningBorder: '#EFD5AB',
  /** The background of a search match. */
  highlightSurface: '#FBE5C0',
  unreadSurface: '#F7EDE2',
  unreadBorder: '#E6D6C2',
  /** The warm disc behind illustrations and the Welcome screen's covers. */
  illustrationSurface: '#F1E7D8',
  overlay: 'rgba(28, 18, 10, 0.5)',
  hero: '#4A2F1E',
  heroControl: 'rgba(28, 18, 10, 0.58)',
  onHero: '#FFFFFF',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#1C1917',
  surface: '#292524',
  elevatedSurface: '#292524',
  inset: '#37322F',
  input: '#37322F',
  muted: '#44403C',
  tabTrack: '#292524',
  border: '#44403C',
  controlBorder: '#8F8781',
  text: '#E7E5E4',
  textSecondary: '#BDB7B2',
  link: '#EA9A65',
  primary: '#EA9A65',
  onPrimary: '#1C1917',
  star: '#F59E0B',
  error: '#F87171',
  onError: '#1C1917',
  errorSurface: '#402424',
  success: '#5FD0A4',
  successSurface: '#1D362D',
  warning: '#F0B07F',
  warningSurface: '#3A2A20',
  warningBorder: '#654630',
  highlightSurface: '#573C1C',
  unreadSurface: '#3A2A20',
  unreadBorder: '#654630',
  illustrationSurface: '#3B312A',
  overlay: 'rgba(0, 0, 0, 0.66)',
};

export const blackColors: ThemeColors = {
  ...darkColors,
  background: '#000000',
  surface: '#000000',
  elevatedSurface: '#0F0D0C',
  inset: '#1C1917',
  input: '#1C1917',
  muted: '#1C1917',
  tabTrack: '#1C1917',
  border: '#2A2420',
  textSecondary: '#C2B2A2',
  warningSurface: '#24180F',
  unreadSurface: '#24180F',
  illustrationSurface: '#2A221C',
};

/** Colours of covers, avatars and illustrations; identical in every theme. */
export const artworkColors = {
  rust: '#A4482B',
  burgundy: '#7B2F35',
  teal: '#3F5F5B',
  ochre: '#96651F',
  olive: '#5D6B45',
  plum: '#5F3A55',
  cream: '#FCF3E2',
  beige: '#E6CFAC',
  paleYellow: '#FBDFA9',
  gold: '#E2AB5B',
  paleGold: '#EDC288',
  amber: '#D97706',
  orange: '#D28452',
  lightOrange: '#E9AF73',
  taupe: '#A08968',
  lightBrown: '#8B5E3C',
  brown: '#4F3422',
  darkBrown: '#3D2817',
  redBrown: '#8A4634',
  darkTeal: '#2F4A47',
  lightOlive: '#7F8F5C',
  spineShade: 'rgba(0, 0, 0, 0.2)',
  frameLine: 'rgba(252, 243, 226, 0.45)',
} as const;

export const coverColors = [
  artworkColors.rust,
  artworkColors.burgundy,
  artworkColors.teal,
  artworkColors.ochre,
  artworkColors.olive,
  artworkColors.plum,
] as const;

export const statusBarScrim = ['rgba(28, 18, 10, 0.5)', 'rgba(28, 18, 10, 0)'] as const;

export const iconTileGradients = {
  default: ['#8B7355', '#3D2817'],
  destructive: ['#D4183D', '#A30F2D'],
} as const;
