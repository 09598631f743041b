import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent with `color`, darkened towards the edges, as behind a book's cover. */
export const HeroGradient = memo(function HeroGradient({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: color }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="52%" r="70%">
            <Stop offset={0.1} stopColor="black" stopOpacity={0.1} />
            <Stop offset={1} stopColor="black" stopOpacity={0.62} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
