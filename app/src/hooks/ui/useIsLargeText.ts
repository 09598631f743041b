import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE } from '../../theme/typography';

/** True at the system text sizes that leave a row no room for decoration beside its text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
