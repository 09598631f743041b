import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatPollOption, type PollOption } from '../../hooks/poll/useFormatPollOption';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface PollOptionRowProps {
  option: PollOption;
  /** The option's share of the votes. */
  fraction: number;
  isSelected: boolean;
  isWinner: boolean;
  /** Omitted once the poll is closed. */
  onPress?: () => void;
}

/** One choice, filled to its share of the votes. */
export function PollOptionRow({
  option,
  fraction,
  isSelected,
  isWinner,
  onPress,
}: PollOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const name = useFormatPollOption()(option);
  const authors = option.book?.authors.join(', ') ?? '';
  const isLargeText = useIsLargeText();
  const percent = formatPercent(fraction);
  const percentText = <Text variant="label">{percent}</Text>;
  const label = joinDetails(
    name,
    authors,
    percent,
    t('poll.voteCount', { count: option.voteCount }),
  );
  const isHighlighted = onPress ? isSelected : isWinner;
  const content = (
    <>
      <View
        style={[styles.fill, isHighlighted && styles.highlight, { width: `${fraction * 100}%` }]}
      />
      <View style={styles.content}>
        {(onPress !== undefined || isSelected) && (
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={18}
            tone={isSelected ? 'default' : 'secondary'}
          />
        )}
        <View style={styles.labels}>
          <Text variant="label">{name}</Text>
          {authors !== '' && (
            <Text variant="small" numberOfLines={1}>
              {authors}
            </Text>
          )}
          {isLargeText && percentText}
        </View>
        {isWinner && <Icon icon={Trophy} size={16} />}
        {!isLargeText && percentText}
      </View>
    </>
  );
  if (onPress) {
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        onPress={onPress}
        style={styles.track}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(
        label,
        isWinner ? t('poll.winner') : null,
        isSelected ? t('poll.ownVote') : null,
      )}
      style={styles.track}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  track: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: 12,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.border },
  highlight: { backgroundColor: colors.warningBorder },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
}));
