import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useImageRetry } from '../../hooks/network/useImageRetry';
import { artworkColors } from '../../theme/colors';
import { getCoverColor } from '../../utils/coverColor';
import { fitCoverTitle } from '../../utils/coverTitle';
import { Text } from '../ui/Text';

// Lengths are in hundredths of the cover's width, so a title breaks identically at every size.
const TITLE_BOUNDS = { width: 72, height: 62, minFontSize: 8.5, maxFontSize: 16.5 };
const TITLE_LINE_HEIGHT = 1.22;
const AUTHOR_FONT_SIZE = 8.8;

interface BookCoverProps {
  title: string;
  author?: string;
  coverUrl?: string | null;
  /** The height is 1.5 times this. */
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative typographic cover, under the real cover when `coverUrl` loads. */
export const BookCover = memo(function BookCover({
  title,
  author,
  coverUrl,
  width,
  style,
}: BookCoverProps): ReactElement {
  const { shadows } = useTheme();
  const { retryCount, handleError } = useImageRetry();
  const unit = width / 100;
  const { fontSize, lines } = fitCoverTitle(title, TITLE_BOUNDS);
  const titleSize = { fontSize: fontSize * unit, lineHeight: fontSize * unit * TITLE_LINE_HEIGHT };
  const authorFontSize = Math.min(AUTHOR_FONT_SIZE, fontSize * 0.8) * unit;
  const corners = {
    borderRadius: 3 * unit,
    borderTopRightRadius: 6 * unit,
    borderBottomRightRadius: 6 * unit,
  };

  return (
    <View
      aria-hidden
      style={[corners, { width, height: width * 1.5, boxShadow: shadows.cover }, style]}
    >
      <View style={[styles.face, corners, { backgroundColor: getCoverColor(title) }]}>
        <View style={styles.spine} />
        <View
          style={[
            styles.frame,
            { borderWidth: Math.max(0.7 * unit, 0.5), borderRadius: 1.5 * unit, gap: 7 * unit },
          ]}
        >
          <Text
            variant="heading"
            align="center"
            allowFontScaling={false}
            numberOfLines={lines.length}
            style={[styles.text, titleSize]}
          >
            {lines.join('\n')}
          </Text>
          <View style={[styles.diamond, { width: 5 * unit, height: 5 * unit }]} />
          {author ? (
            <Text
              align="center"
              allowFontScaling={false}
              numberOfLines={2}
              style={[
                styles.text,
                {
                  paddingHorizontal: 3 * unit,
                  fontSize: authorFontSize,
                  lineHeight: authorFontSize * 1.25,
                },
              ]}
            >
              {author}
            </Text>
          ) : null}
        </View>
        {coverUrl
          ? (['cover', 'contain'] as const).map(contentFit => (
              <Image
                key={`${contentFit}:${retryCount}`}
                onError={handleError}
                source={coverUrl}
                recyclingKey={coverUrl}
                contentFit={contentFit}
                blurRadius={contentFit === 'cover' ? 16 : 0}
                accessibilityLabel=""
                style={contentFit === 'cover' ? styles.blurredImage : StyleSheet.absoluteFill}
              />
            ))
          : null}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  face: { flex: 1, overflow: 'hidden' },
  spine: { width: '4.5%', height: '100%', backgroundColor: artworkColors.spineShade },
  frame: {
    position: 'absolute',
    top: '4%',
    bottom: '4%',
    left: '9%',
    right: '5.5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: artworkColors.frameLine,
  },
  text: { alignSelf: 'stretch', color: artworkColors.cream },
  diamond: { backgroundColor: artworkColors.paleGold, transform: [{ rotate: '45deg' }] },
  // A blur fades to transparent at its edges, so the image extends past the clipped face.
  blurredImage: { position: 'absolute', inset: -32 },
});
