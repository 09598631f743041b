import { mediaRoutes, type Photo } from '@derkenar/contract';
import sharp from 'sharp';
import type { ApiClient } from './apiClient';

/** Returns a sharp pipeline for a one-colour image. */
export function createImage(width = 60, height = 40, background = '#a4482b') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function buildPhotoForm(bytes: Uint8Array, fieldName = 'file') {
  const form = new FormData();
  form.set(fieldName, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Sends any bytes as a photo and returns the response, whatever its status. */
export function sendPhoto(client: ApiClient, bytes: Uint8Array, fieldName?: string) {
  return client.send(mediaRoutes.uploadPhoto, { body: buildPhotoForm(bytes, fieldName) });
}

/** Uploads a photo, by default a small JPEG. The upload must succeed. */
export async function uploadPhoto(client: ApiClient, bytes?: Uint8Array) {
  const response = await sendPhoto(client, bytes ?? (await createImage().jpeg().toBuffer()));
  if (response.statusCode !== 200)
    throw new Error(`POST /media returned ${response.statusCode}: ${response.body}`);
  return response.json<Photo>();
}
