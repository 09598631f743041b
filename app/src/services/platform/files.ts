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

export const files: Files = {
  async shareDownload({ url, headers, fileName, mimeType }) {
    // The receiving app can read a file after the share sheet closes, so the next download deletes it.
    deleteCacheDirectory(DOWNLOAD_DIRECTORY);
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, fileName);
    file.parentDirectory.create();
    await File.downloadFileAsync(url, file, { headers }).catch((error: unknown) => {
      // expo-file-system reports the HTTP status only in the error's message.
      throw new DownloadError(Number(/status:? (\d{3})/.exec(String(error))?.[1]) || null);
    });
    await shareAsync(file.uri, { mimeType });
  },
  deleteTemporaryFiles: async () => TEMPORARY_DIRECTORIES.forEach(deleteCacheDirectory),
};
