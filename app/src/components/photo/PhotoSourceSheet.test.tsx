import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Button, Linking } from 'react-native';
import { pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { PhotoSourceSheet } from './PhotoSourceSheet';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
// A source URI is the image's size, such as "800x600". Any other cannot be decoded.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => {
      const [width = 0, height = 0] = uri.split('x').map(Number);
      let scale = 1;
      const context = {
        release: jest.fn(),
        resize: (size: { width: number; height: number }) => {
          scale = size.width ? size.width / width : size.height / height;
          return context;
        },
        renderAsync: async () => {
          if (!height) throw new Error(`Cannot decode ${uri}`);
          const size = { width: width * scale, height: height * scale };
          return {
            ...size,
            release: jest.fn(),
            saveAsync: async (options: { format: string }) => ({ ...size, uri: options.format }),
          };
        },
      };
      return context;
    },
  },
}));

async function openSheet() {
  const onPicked = jest.fn();
  function PhotoField() {
    const picker = usePhotoPicker({ maxCount: 4, onPicked });
    return (
      <>
        <Button title="+" onPress={picker.openSheet} />
        <PhotoSourceSheet picker={picker} />
      </>
    );
  }
  await renderWithProviders(<PhotoField />);
  await pressControl('+');
  return onPicked;
}

test('reduces the long edge to 2,048 px, skips an unreadable file and applies maxCount', async () => {
  const uris = ['4096x3072', 'notes.pdf', '3072x4096', '800x600', '100x100'];
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: uris.map(uri => ({ uri })) });
  const onPicked = await openSheet();
  await pressControl('Galeriden seç');
  await waitFor(() =>
    expect(onPicked).toHaveBeenCalledWith([
      { uri: 'jpeg', width: 2048, height: 1536 },
      { uri: 'jpeg', width: 1536, height: 2048 },
      { uri: 'jpeg', width: 800, height: 600 },
    ]),
  );
  expect(await screen.findByText(/fotoğraf olarak açılamadı/)).toBeTruthy();
});

test('offers the gallery and the system settings after a refused camera permission', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSheet();
  await pressControl('Fotoğraf çek');
  expect(await screen.findByText('Kamera izni kapalı')).toBeTruthy();
  expect(screen.getByText('Galeriden seç')).toBeTruthy();
  await pressControl(/Ayarları aç/);
  expect(openSettings).toHaveBeenCalled();
});
