import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';

/** True on a tablet, where a screen is a centred column. */
export function useIsWide(): boolean {
  return useSafeAreaFrame().width > useTheme().sizes.column;
}
