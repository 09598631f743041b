import { artworkColors, coverColors } from './colors';
import { themes } from './theme';
import { foregroundTones, surfaceTones } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const BASE_SURFACES = ['background', 'surface', 'elevatedSurface', 'inset', 'input'];
const TINTED_SURFACES = [
  'muted',
  'tabTrack',
  'errorSurface',
  'successSurface',
  'warningSurface',
  'highlightSurface',
  'unreadSurface',
  'illustrationSurface',
];

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textSecondary', 'primary', 'link', 'error', 'success', 'warning'],
    BASE_SURFACES,
  ),
  ...createPairs(['text', 'textSecondary'], TINTED_SURFACES),
  ...createPairs(['primary', 'link'], ['warningSurface', 'unreadSurface', 'illustrationSurface']),
  ...createPairs(['onHero'], ['hero', 'heroControl']),
  ...Object.values(surfaceTones).map(tone => [foregroundTones[tone.foreground], tone.background]),
  ['onError', 'error'],
];

// A translucent colour is composited over white, the worst case for light text.
function parseChannels(color) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map(channel => parseInt(channel, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(channel => channel * alpha + 255 * (1 - alpha));
}

function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const ratio = (computeLuminance(foreground) + 0.05) / (computeLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function findLowContrastPairs(colors, pairs, minContrast) {
  return pairs
    .map(pair => ({ pair, contrast: computeContrast(colors[pair[0]], colors[pair[1]]) }))
    .filter(({ contrast }) => !(contrast >= minContrast));
}

describe.each(Object.values(themes))('$name theme', ({ colors }) => {
  it('has 4.5:1 contrast for every text and background pair', () => {
    expect(findLowContrastPairs(colors, TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('has 3:1 contrast for control outlines and stars', () => {
    const pairs = createPairs(['controlBorder', 'star'], ['background', 'surface']);
    expect(findLowContrastPairs(colors, pairs, MIN_CONTROL_CONTRAST)).toEqual([]);
  });
});

it.each(coverColors)('has 4.5:1 contrast for cover text on %s', background => {
  expect(computeContrast(artworkColors.cream, background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
