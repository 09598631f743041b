import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';
import { Pressable } from './Pressable';
import { Text, type TextProps } from './Text';

interface ExpandableTextProps extends Pick<TextProps, 'tone' | 'onPress' | 'children'> {
  /** The plain text. `children`, if given, is its formatted version and is rendered instead. */
  text: string;
  lineCount?: number;
  variant?: 'body' | 'quote';
}

/** Text cut at `lineCount` lines, with "Devamı" only when it is longer. */
export function ExpandableText({
  text,
  lineCount = 4,
  variant = 'body',
  children,
  ...textProps
}: ExpandableTextProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // State stores the text that it describes, so a recycled list row starts collapsed.
  const [overflowingKey, setOverflowingKey] = useState<string | null>(null);
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const layoutKey = `${width}:${fontScale}:${text}`;
  const isOverflowing = overflowingKey === layoutKey;
  const isExpanded = expandedText === text;
  // Browsers lack onTextLayout: allow one extra line, and detect from the height that it is used.
  const collapsedLineCount = isOverflowing ? lineCount : lineCount + 1;

  function handleLayout(event: LayoutChangeEvent): void {
    const lineHeight = typography[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
    if (event.nativeEvent.layout.height > lineHeight * (lineCount + 0.5))
      setOverflowingKey(layoutKey);
  }

  return (
    <View>
      <Text
        key={layoutKey}
        variant={variant}
        numberOfLines={isExpanded ? undefined : collapsedLineCount}
        onLayout={handleLayout}
        // Android scales large text non-linearly, which the height comparison would miss.
        onTextLayout={event => {
          if (event.nativeEvent.lines.length > lineCount) setOverflowingKey(layoutKey);
        }}
        {...textProps}
      >
        {children ?? text}
      </Text>
      {isOverflowing && (
        <Pressable
          aria-expanded={isExpanded}
          onPress={() => setExpandedText(isExpanded ? null : text)}
          style={styles.toggle}
        >
          <Text variant="bodyStrong" tone="primary">
            {t(isExpanded ? 'common.showLess' : 'common.showMore')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44-point target occupies one line, the same as the extra line that it replaces.
  toggle: { alignSelf: 'flex-start', paddingVertical: 11, marginVertical: -11 },
});
