import type { BookSummary, ClubReading } from '@derkenar/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProgressSharingMutation } from '../../hooks/reading/useClubReading';
import { useOwnEdition } from '../../hooks/reading/useOwnEdition';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { BarRow } from '../statistics/BarRow';
import { ListGroup } from '../ui/ListGroup';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';

/** The members' progress in the current book, and the switch that hides the reader's own. */
export function GroupProgress({
  clubId,
  book,
  reading,
}: {
  clubId: string;
  book: BookSummary;
  reading: ClubReading;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const sharingMutation = useProgressSharingMutation(clubId);
  const isEntryPrivate = useOwnEdition(book).entry?.isPrivate;
  const { averageFraction, readerCount, readers, sharesProgress } = reading;
  return (
    <ListGroup title={t('reading.club.groupProgress')}>
      <Switch
        icon={Eye}
        label={t('reading.club.share')}
        description={t(isEntryPrivate ? 'reading.club.privateEntryHint' : 'reading.club.shareHint')}
        checked={sharesProgress}
        onChange={isChecked => sharingMutation.mutate(isChecked)}
      />
      <View style={styles.rows}>
        {averageFraction === null ? (
          <Text tone="secondary">{t('reading.club.noReaders')}</Text>
        ) : (
          <BarRow
            label={t('reading.club.average', { count: readerCount })}
            value={formatPercent(averageFraction)}
            fraction={averageFraction}
            isHighlighted
          />
        )}
        {readers.map(({ user, fraction }) => (
          <BarRow
            key={user.id}
            leading={<UserAvatar user={user} size={36} />}
            label={user.displayName}
            value={formatPercent(fraction)}
            fraction={fraction}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ rows: { gap: 16, paddingVertical: 14 } });
