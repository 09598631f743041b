import { Image, type ImageSource } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageRetry } from '../../hooks/network/useImageRetry';
import { artworkColors } from '../../theme/colors';
import { getCoverColor } from '../../utils/coverColor';
import { getInitials } from '@derkenar/contract';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  source?: ImageSource | null;
}

/** A reader's photo, over initials that show while it is absent, loading or unavailable. */
export function Avatar({ name, size = 40, source }: AvatarProps): ReactElement {
  const { retryCount, handleError } = useImageRetry();
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: getCoverColor(name) },
      ]}
    >
      {initials ? (
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ color: artworkColors.cream, fontSize: size * 0.38, lineHeight: size * 0.56 }}
        >
          {initials}
        </Text>
      ) : (
        <UserRound size={size / 2} color={artworkColors.cream} />
      )}
      {source && (
        <Image
          key={retryCount}
          onError={handleError}
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
