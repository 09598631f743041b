import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@derkenar/contract';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { FileStore } from '../platform/fileStore';

const JPEG_QUALITIES = [0.82, 0.5];

/** A JPEG file on the device, within the upload limits. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Re-encodes the image at `sourceUri` as JPEG, at most 2,048 px on its long edge and 10 MB. */
export async function preparePhoto(sourceUri: string, fileStore: FileStore): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    // Measure the decoded image: a picker's dimensions can be 0 or ignore the EXIF orientation.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE_PIXELS) {
      const longEdge = image.width >= image.height ? 'width' : 'height';
      const resizedImage = await context
        .resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS })
        .renderAsync();
      image.release();
      image = resizedImage;
    }
    for (const compress of JPEG_QUALITIES) {
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await fileStore.getByteCount(uri)) <= MAX_PHOTO_BYTES) return { uri, width, height };
    }
    throw new Error(`Photo exceeds ${MAX_PHOTO_BYTES} bytes at every JPEG quality`);
  } finally {
    image?.release();
    context.release();
  }
}
