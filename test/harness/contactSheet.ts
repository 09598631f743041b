import sharp, { type OverlayOptions } from 'sharp';

const COLUMN_COUNT = 4;
const GAP_PIXELS = 12;

/** Writes the PNG `frames` to `outputPath` at their own sizes, in rows of `COLUMN_COUNT`. */
export async function writeContactSheet(frames: Buffer[], outputPath: string) {
  const overlays: OverlayOptions[] = [];
  const size = { width: 0, height: GAP_PIXELS };
  let position = { left: 0, top: 0 };
  for (const [index, frame] of frames.entries()) {
    if (index % COLUMN_COUNT === 0) position = { left: GAP_PIXELS, top: size.height };
    const { width, height } = await sharp(frame).metadata();
    overlays.push({ input: frame, ...position });
    position.left += width + GAP_PIXELS;
    size.width = Math.max(size.width, position.left);
    size.height = Math.max(size.height, position.top + height + GAP_PIXELS);
  }
  await sharp({ create: { ...size, channels: 3, background: '#808080' } })
    .composite(overlays)
    .toFile(outputPath);
}
