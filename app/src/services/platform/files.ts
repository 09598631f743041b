import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DownloadError } from './downloadError';
import type { Files } from './types';

const DOWNLOAD_DIRECTORY = 'downloads';
// Expo's pickers and image manipulator never delete their copies of a reader's files.
const TEMPORARY_DIRECTORIES = [
  DOWNLOAD_DIRECTORY,
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function prepareSharedFile(fileName: string): File {
  // The receiving app can read a file after the share sheet closes, so the next share deletes it.
  deleteCacheDirectory(DOWNLOAD_DIRECTORY);
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, fileName);
  file.parentDirectory.create();
  return file;
}

export const files: Files = {
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = prepareSharedFile(fileName);
    await File.downloadFileAsync(url, file, { headers }).catch((error: unknown) => {
      // expo-file-system reports the HTTP status only in the error's message.
      throw new DownloadError(Number(/status:? (\d{3})/.exec(String(error))?.[1]) || null);
    });
    await shareAsync(file.uri, { mimeType });
  },
  async shareImage({ uri, fileName }) {
    const file = prepareSharedFile(fileName);
    // react-native-view-shot returns a bare path on iOS.
    await new File(uri.startsWith('/') ? `file://${uri}` : uri).move(file);
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  deleteTemporaryFiles: async () => TEMPORARY_DIRECTORIES.forEach(deleteCacheDirectory),
};
