import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { getErrorMessage, MAX_PHOTO_BYTES, mediaRoutes } from '@derkenar/contract';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createImage, sendPhoto, uploadPhoto } from '../../../testing/photos';
import { createTestServer } from '../../../testing/testServer';
import { receivePhoto } from './receivePhoto';

const server = await createTestServer();
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
const reader = await server.createReader();
const jpeg = await createImage().jpeg().toBuffer();
const authorization = `Bearer ${reader.token}`;
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

async function downloadPhoto(id: string, size = 'full') {
  return sharp(
    (await reader.send(mediaRoutes.getPhoto, { params: { id }, query: { size } })).rawPayload,
  );
}

async function getErrorCode(bytes: Uint8Array, fieldName?: string) {
  return (await sendPhoto(reader, bytes, fieldName)).json().code;
}

describe('re-encoding', () => {
  it('applies EXIF orientation 6 and drops GPS tags from both sizes', async () => {
    const blackLeftHalf = await createImage(30, 40, 'black')
      .extend({ right: 30, background: 'white' })
      .png()
      .toBuffer();
    const bytes = await sharp(blackLeftHalf)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
      .jpeg()
      .toBuffer();
    const photo = await uploadPhoto(reader, bytes);
    expect(photo).toMatchObject({
      width: 40,
      height: 60,
      url: `https://derkenar.example/media/${photo.id}`,
    });
    for (const size of ['full', 'thumbnail']) {
      const image = await downloadPhoto(photo.id, size);
      const { exif, icc, xmp, iptc, orientation } = await image.metadata();
      expect([exif, icc, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
      const pixels = await image.greyscale().raw().toBuffer();
      expect(pixels[39]).toBeLessThan(20);
      expect(pixels[59 * 40]).toBeGreaterThan(235);
    }
  });

  it.each([
    [3000, 1500, [2048, 1024], [800, 400]],
    [1, 1, [1, 1], [1, 1]],
    [1, 9000, [1, 2048], [1, 800]],
  ])('stores %i × %i as %j, with a list size of %j', async (width, height, full, thumbnail) => {
    const photo = await uploadPhoto(reader, await createImage(width, height).jpeg().toBuffer());
    expect([photo.width, photo.height]).toEqual(full);
    for (const [size, expectedDimensions] of Object.entries({ full, thumbnail })) {
      const metadata = await (await downloadPhoto(photo.id, size)).metadata();
      expect([metadata.width, metadata.height]).toEqual(expectedDimensions);
    }
  });

  it.each([
    ['WebP', createImage().webp(), [164, 72, 43]],
    [
      'CMYK JPEG',
      createImage().removeAlpha().withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
      [164, 72, 43],
    ],
    ['Display P3 JPEG', createImage(60, 40, '#00ff00').withIccProfile('p3').jpeg(), [0, 255, 0]],
    ['16-bit PNG', createImage().toColourspace('rgb16').png(), [164, 72, 43]],
    ['greyscale PNG', createImage(60, 40, '#808080').toColourspace('b-w').png(), [128, 128, 128]],
    ['transparent PNG', createImage(60, 40, 'transparent').png(), [255, 255, 255]],
  ])(
    'converts a %s to opaque sRGB with a matching ThumbHash',
    async (_name, image, expectedColor) => {
      const photo = await uploadPhoto(reader, await image.toBuffer());
      const pixels = await (await downloadPhoto(photo.id)).raw().toBuffer();
      const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(atob(photo.placeholder), 'latin1'));
      for (const [index, expectedValue] of expectedColor.entries()) {
        expect(Math.abs(Number(pixels[index]) - expectedValue)).toBeLessThan(20);
        expect(Math.abs(Number([r, g, b][index]) * 255 - expectedValue)).toBeLessThan(20);
      }
    },
  );
});

describe('refusals', () => {
  it.each([
    ['an empty file', ''],
    ['text', 'not a photo'],
    ['HEIC, which the app converts to JPEG', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a JPEG signature before text', '\xff\xd8\xff<svg/>'],
  ])('returns invalid_photo for %s', async (_name, content) => {
    expect(await getErrorCode(Buffer.from(content, 'latin1'))).toBe('invalid_photo');
  });

  it('returns invalid_photo and names the damage for a truncated photo', async () => {
    expect((await sendPhoto(reader, jpeg.subarray(0, -20))).json()).toMatchObject({
      code: 'invalid_photo',
      message: getErrorMessage('photo_corrupted', 'tr'),
    });
  });

  it('returns photo_too_many_pixels from the header alone', async () => {
    const bytes = Buffer.from(jpeg);
    const frameHeaderOffset = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(5001, frameHeaderOffset + 5);
    bytes.writeUInt16BE(10_000, frameHeaderOffset + 7);
    expect(await getErrorCode(bytes)).toBe('photo_too_many_pixels');
  });

  it.each([
    [MAX_PHOTO_BYTES, 200, undefined],
    [MAX_PHOTO_BYTES + 1, 413, 'photo_too_large'],
    [MAX_PHOTO_BYTES * 2, 413, 'photo_too_large'],
  ])('answers a file of %i bytes with %i', async (byteCount, expectedStatus, expectedCode) => {
    const response = await sendPhoto(reader, Buffer.concat([jpeg], byteCount));
    expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
  });

  it.each([
    ['a declared length', { 'content-length': 10 ** 9 }, 1],
    ['a chunked body', {}, MAX_PHOTO_BYTES + 100_000],
  ])('refuses %s over the limit before the body ends', async (_name, headers, byteCount) => {
    const upload = request(`${origin}/media`, {
      method: 'POST',
      headers: { authorization, 'content-type': MULTIPART_TYPE, ...headers },
    });
    upload.write(PART_HEADER);
    upload.write(Buffer.alloc(byteCount));
    const [response] = await once(upload, 'response');
    const body = await json(response);
    upload.destroy();
    expect(body).toMatchObject({ code: 'photo_too_large' });
  });

  it.each([
    ['JSON', 'application/json', '{}'],
    ['multipart without a boundary', 'multipart/form-data', 'x'],
    ['multipart that ends early', MULTIPART_TYPE, `${PART_HEADER}abc`],
  ])('returns malformed_request for %s', async (_name, contentType, body) => {
    const response = await fetch(`${origin}/media`, {
      method: 'POST',
      headers: { authorization, 'content-type': contentType },
      body,
    });
    expect(await response.json()).toMatchObject({ code: 'malformed_request' });
  });

  it('returns invalid_input without the file field', async () => {
    expect(await getErrorCode(jpeg, 'photo')).toBe('invalid_input');
  });

  it('accepts an account without a profile, and refuses signed-out and suspended callers', async () => {
    const suspendedReader = await server.createReader();
    await server.runSql(`update users set status = 'suspended' where id = $1`, [
      suspendedReader.id,
    ]);
    expect((await sendPhoto(await server.signIn(), jpeg)).statusCode).toBe(200);
    expect((await sendPhoto(server.signedOut, jpeg)).statusCode).toBe(401);
    expect((await sendPhoto(suspendedReader, jpeg)).json().code).toBe('account_suspended');
  });

  it('accepts 200 photos a day, also when the last ones are concurrent', async () => {
    const uploader = await server.createReader();
    await uploadPhoto(uploader);
    await server.runSql('update rate_limits set hit_count = 197 where key = $1', [
      `photos:${uploader.id}`,
    ]);
    const responses = await Promise.all(Array.from({ length: 5 }, () => sendPhoto(uploader, jpeg)));
    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 200, 200, 429, 429,
    ]);
  });
});

describe('a lost connection', () => {
  it.each(['before', 'after'])('ends an upload that closes %s parsing starts', async order => {
    const app = Fastify();
    onTestFinished(() => app.close());
    await app.register(multipart);
    const result = new Promise(resolve => {
      app.post('/', async serverRequest => {
        const { raw } = serverRequest;
        if (order === 'after') raw.once('resume', () => raw.socket.destroy());
        else await new Promise(onClose => raw.once('close', onClose).socket.destroy());
        resolve(await receivePhoto(serverRequest).catch(error => error));
      });
    });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const upload = request(url, { method: 'POST', headers: { 'content-type': MULTIPART_TYPE } });
    upload.write(`${PART_HEADER}partial content`);
    await once(upload, 'error');
    expect(await result).toMatchObject({ code: 'malformed_request' });
  });
});
