import { RSVP_ANSWERS, type ClubEvent } from '@derkenar/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttendeesQuery } from '../../hooks/events/useEventQueries';
import { useIsEventOpen } from '../../hooks/events/useServerClock';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { AttendeesSheet } from './AttendeesSheet';
import { RsvpButtons } from './RsvpButtons';

const AVATAR_COUNT = 4;
const CHEVRON_SIZE = 18;

function AttendeesButton({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const users = useAttendeesQuery(event, 'going').items.slice(0, AVATAR_COUNT);
  return (
    <View style={[styles.row, styles.attendees]}>
      {users.map(user => (
        <View key={user.id} style={styles.avatar}>
          <UserAvatar user={user} size={30} />
        </View>
      ))}
      {users.length === 0 && <Icon icon={Users} tone="secondary" />}

      {/* It covers the avatars, whose initials would otherwise be its visible label. */}
      <Pressable
        aria-label={t('events.rsvp.showAttendees')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.attendeesButton}
      >
        <Icon icon={ChevronRight} size={CHEVRON_SIZE} tone="secondary" />
      </Pressable>
      <AttendeesSheet event={event} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

/** The counts of each answer, the attendees where the reader may see them, and the reader's answer. */
export function RsvpCard({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const isOpen = useIsEventOpen(event);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {t(isOpen ? 'events.rsvp.question' : 'events.rsvp.results')}
        </Text>
        {event.canListAttendees && <AttendeesButton event={event} />}
      </View>
      <View style={[styles.row, isOpen && styles.counts]}>
        {RSVP_ANSWERS.map((answer, index) => (
          <View key={answer} accessible style={[styles.count, index > 0 && styles.divided]}>
            <Text variant="title">{formatNumber(event.rsvpCounts[answer])}</Text>
            <Text variant="caption" tone="secondary" align="center">
              {t(`events.rsvp.counts.${answer}`)}
            </Text>
          </View>
        ))}
      </View>
      {isOpen && <RsvpButtons event={event} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  title: { flex: 1, marginRight: spacing.sm },
  avatar: { marginLeft: -5, padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
  attendees: { minWidth: sizes.touchTarget, paddingRight: CHEVRON_SIZE },
  attendeesButton: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  counts: { marginBottom: 12 },
  count: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
