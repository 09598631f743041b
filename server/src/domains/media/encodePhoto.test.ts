import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createDamagedCopies } from '../../../testing/damagedFiles';
import { encodePhoto } from './encodePhoto';

const SIGNATURE_BYTES = 12;
const raw = { width: 24, height: 16, channels: 3 } as const;
const pixels = Uint8Array.from({ length: 24 * 16 * 3 }, (_value, index) => (index * index) % 251);

it.each(['jpeg', 'png', 'webp'] as const)(
  'names the damage of a %s, or reads all of it',
  async format => {
    const file = await sharp(pixels, { raw }).toFormat(format).toBuffer();
    const photo = await encodePhoto(file);
    for (const { content, description, isTruncated } of createDamagedCopies(
      file,
      SIGNATURE_BYTES,
    )) {
      const result = await encodePhoto(content).catch(error => error);
      if (result instanceof Error)
        expect(result, description).toMatchObject({
          code: 'invalid_photo',
          messageCode: 'photo_corrupted',
        });
      // JPEG and WebP have no checksum, so changed bytes can form another valid image.
      else if (isTruncated || format === 'png') expect(result, description).toEqual(photo);
    }
  },
);
