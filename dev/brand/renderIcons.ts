// Renders the icons in app/assets. Usage: npx tsx dev/brand/renderIcons.ts
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BROWN = '#3D2817';
const CREAM = '#FCF3E2';
const AMBER = '#D97706';
const WHITE = '#FFFFFF';
const TRANSPARENT = '#00000000';
const CANVAS_SIZE = 1024;

const outputDirectory = new URL('../../app/assets/', import.meta.url);
const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf',
);

interface IconSpecification {
  fileName: string;
  /** The height of the "D" as a fraction of the image's. */
  letterScale: number;
  letterColor: string;
  dotColor?: string;
  background?: string;
  size?: number;
}

// Android masks adaptive and splash icons to a centred circle of about 61% of their width.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', letterScale: 0.48, letterColor: CREAM, background: BROWN },
  { fileName: 'favicon.png', letterScale: 0.58, letterColor: CREAM, background: BROWN, size: 64 },
  { fileName: 'adaptive-icon.png', letterScale: 0.32, letterColor: CREAM },
  {
    fileName: 'adaptive-icon-monochrome.png',
    letterScale: 0.32,
    letterColor: WHITE,
    dotColor: WHITE,
  },
  { fileName: 'splash-icon.png', letterScale: 0.38, letterColor: BROWN },
  { fileName: 'splash-icon-dark.png', letterScale: 0.38, letterColor: CREAM },
  {
    fileName: 'notification-icon.png',
    letterScale: 0.66,
    letterColor: WHITE,
    dotColor: WHITE,
    size: 96,
  },
];

async function renderIcon({
  fileName,
  letterScale,
  letterColor,
  dotColor = AMBER,
  background,
  size = CANVAS_SIZE,
}: IconSpecification): Promise<void> {
  const letterHeight = Math.round(CANVAS_SIZE * letterScale);
  const letter = await sharp({
    text: {
      text: `<span foreground="${letterColor}">D</span>`,
      font: 'Playfair Display Bold 1200',
      fontfile: fontPath,
      rgba: true,
    },
  })
    .resize({ height: letterHeight })
    .png()
    .toBuffer({ resolveWithObject: true });

  const dotRadius = letterHeight * 0.11;
  const left = Math.round((CANVAS_SIZE - letter.info.width - dotRadius * 2) / 2);
  const top = Math.round((CANVAS_SIZE - letterHeight) / 2);
  const dotX = left + letter.info.width + dotRadius;
  const dotY = top + letterHeight - dotRadius * 0.9;
  const dot = `<svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"><circle cx="${dotX}" cy="${dotY}" r="${dotRadius}" fill="${dotColor}"/></svg>`;

  const canvas = await sharp({
    create: {
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      channels: 4,
      background: background ?? TRANSPARENT,
    },
  })
    .composite([{ input: letter.data, left, top }, { input: Buffer.from(dot) }])
    .png()
    .toBuffer();

  // The App Store refuses an icon with an alpha channel.
  const image = background ? sharp(canvas).removeAlpha() : sharp(canvas);
  await image
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(fileName, outputDirectory)));
}

for (const icon of ICONS) await renderIcon(icon);
