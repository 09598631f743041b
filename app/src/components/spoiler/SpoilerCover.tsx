import type { Spoiler } from '@derkenar/contract';
import type { TFunction } from 'i18next';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { SpoilerMask } from '../../hooks/spoiler/useSpoilerMask';
import { createStyles } from '../../hooks/ui/createStyles';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const STRIPES_PATH = Array.from({ length: 80 }, (_, index) => `M${index * 16} -8l-240 240`).join(
  '',
);

interface SpoilerCoverProps {
  spoiler: Spoiler;
  mask: SpoilerMask;
  style?: StyleProp<ViewStyle>;
}

function formatCaption(spoiler: Spoiler, { progress }: SpoilerMask, t: TFunction): string {
  if (!spoiler.workId) return t('spoiler.cover.untilTapped');
  const isComparable = spoiler.fraction !== null && progress?.book.pageCount !== null;
  if (!isComparable) return t('spoiler.cover.untilFinished');
  const page = progress?.currentPage;
  return page ? t('spoiler.cover.ownPage', { page }) : t('spoiler.toggle');
}

/** The striped button that replaces masked content, and reveals it. */
export function SpoilerCover({ spoiler, mask, style }: SpoilerCoverProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { page } = mask;
  const pageTitle = page === null ? null : t('spoiler.cover.page', { page });
  const caption = formatCaption(spoiler, mask, t);
  return (
    <Pressable
      aria-label={[t('spoiler.name'), pageTitle, caption, t('spoiler.cover.reveal')]
        .filter(Boolean)
        .join(', ')}
      onPress={mask.revealItem}
      style={[styles.cover, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path d={STRIPES_PATH} stroke={colors.text} strokeOpacity={0.045} strokeWidth={5.5} />
        </Svg>
      </View>
      <Icon icon={EyeOff} size={18} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="label">{pageTitle ?? t('spoiler.name')}</Text>
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        </View>
        <Text variant="captionStrong" tone="primary" style={styles.action}>
          {t('spoiler.cover.reveal')}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, maxWidth: '100%' },
  action: { textDecorationLine: 'underline' },
}));
