import { RSVP_ANSWERS, type ClubEvent } from '@derkenar/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetRsvp } from '../../hooks/events/useEventMutations';
import { createStyles } from '../../hooks/ui/createStyles';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** The three answers, in one row even at 320 wide. They wrap for large text. */
export function RsvpButtons({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setRsvp = useSetRsvp();
  return (
    <View role="radiogroup" aria-label={t('events.rsvp.question')} style={styles.row}>
      {RSVP_ANSWERS.map(answer => {
        const isSelected = answer === event.viewerAnswer;
        return (
          <Pressable
            key={answer}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) setRsvp({ eventId: event.id, answer });
            }}
            style={[styles.option, isSelected && styles.selected]}
          >
            {isSelected && <Icon icon={Check} size={14} tone="onPrimary" />}
            <Text variant="captionStrong" tone={isSelected ? 'onPrimary' : 'default'}>
              {t(`events.rsvp.answers.${answer}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 7,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.primary },
}));
