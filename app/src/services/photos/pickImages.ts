import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

export interface PickOptions {
  /** 1 by default. */
  maxCount?: number;
  /** Offers the system's square crop, for an avatar. */
  isSquare?: boolean;
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

/** Returns the URIs that the reader picked, which are none if they closed the picker. */
export async function pickImages(
  source: PhotoSource,
  { maxCount = 1, isSquare = false }: PickOptions,
): Promise<string[] | 'permission_denied'> {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  };
  try {
    // The system's gallery picker needs no permission, so only the camera asks for one.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return 'permission_denied';
    }
    const { assets } = await (source === 'camera'
      ? launchCameraAsync(options)
      : launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));
    return assets?.map(asset => asset.uri) ?? [];
  } catch (error) {
    if (isPermissionError(error)) return 'permission_denied';
    throw error;
  }
}
