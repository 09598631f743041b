import { crc32 } from 'node:zlib';
import { MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_PIXELS } from '@derkenar/contract';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { RequestError } from '../../core/errors';
import { PHOTO_FORMATS, type PhotoFiles } from './files';

const THUMBNAIL_EDGE_PIXELS = 800;
const PLACEHOLDER_EDGE_PIXELS = 48;

// JPEG, PNG and WebP in hex. Checked first, so that no upload reaches libvips' other parsers.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each photo is decoded once, so libvips' operation cache would only retain memory.
sharp.cache(false);

export interface EncodedPhoto {
  width: number;
  height: number;
  placeholder: string;
  files: PhotoFiles;
}

function getResizeOptions(edgePixels: number): ResizeOptions {
  return { width: edgePixels, height: edgePixels, fit: 'inside', withoutEnlargement: true };
}

function throwCorruptedPhoto(): never {
  throw new RequestError('invalid_photo', { messageCode: 'photo_corrupted' });
}

/** sharp reads a PNG's dimensions without verifying the checksum of the chunk that holds them. */
function hasCorruptedPngHeader(bytes: Buffer): boolean {
  return bytes.length < 33 || crc32(bytes.subarray(12, 29)) !== bytes.readUInt32BE(29);
}

/** Returns upright, opaque sRGB pixels at the stored size. They carry no metadata. */
async function decodePhoto(
  bytes: Buffer,
): Promise<{ createImage: () => Sharp; width: number; height: number }> {
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, 12)))
    throw new RequestError('invalid_photo');
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptedPhoto);
  if (header.format === 'png' && hasCorruptedPngHeader(bytes)) throwCorruptedPhoto();
  if (header.width * header.height > MAX_PHOTO_PIXELS)
    throw new RequestError('photo_too_many_pixels');

  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(getResizeOptions(MAX_PHOTO_EDGE_PIXELS))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptedPhoto);
  const { width, height, channels } = info;
  // Sharp's clone() would copy the pixels for each output.
  return { createImage: () => sharp(data, { raw: { width, height, channels } }), width, height };
}

async function computePlaceholder(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(getResizeOptions(PLACEHOLDER_EDGE_PIXELS))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/**
 * Re-encodes an upload, or throws `invalid_photo` or `photo_too_many_pixels`. Each step that
 * `limitThreads` runs occupies one thread of libuv's pool.
 */
export async function encodePhoto(bytes: Buffer, limitThreads = pLimit(1)): Promise<EncodedPhoto> {
  const { createImage, width, height } = await limitThreads(decodePhoto, bytes);
  // The slowest step is first.
  const [thumbnail, full, placeholder] = await Promise.all([
    limitThreads(() =>
      createImage()
        .resize(getResizeOptions(THUMBNAIL_EDGE_PIXELS))
        .toFormat(PHOTO_FORMATS.thumbnail, { quality: 75, effort: 2 })
        .toBuffer(),
    ),
    limitThreads(() => createImage().toFormat(PHOTO_FORMATS.full, { quality: 82 }).toBuffer()),
    limitThreads(() => computePlaceholder(createImage())),
  ]);
  return { width, height, placeholder, files: { full, thumbnail } };
}
