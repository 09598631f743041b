import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadPreferences } from './preferences';

test.each([
  [{ theme: 'black' }, { theme: 'dark', isTrueBlack: true }],
  [{ theme: 'dark' }, { theme: 'dark', isTrueBlack: false }],
  [
    { theme: 'system', isTrueBlack: true },
    { theme: 'system', isTrueBlack: true },
  ],
])('loads the stored preferences %j as %j', async (stored, expected) => {
  await AsyncStorage.setItem('preferences', JSON.stringify({ ...stored, locale: 'en' }));
  expect(await loadPreferences()).toEqual({ ...expected, locale: 'en' });
});
