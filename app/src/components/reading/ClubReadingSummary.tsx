import type { BookSummary, Club } from '@derkenar/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useClubReadingQuery } from '../../hooks/reading/useClubReading';
import { useOwnEdition } from '../../hooks/reading/useOwnEdition';
import { useProgressComparison } from '../../hooks/reading/useProgressComparison';
import { convertSections } from '../../services/reading/convertSections';
import { CurrentBook } from '../club/CurrentBook';
import { Button } from '../ui/Button';
import { ProgressSheet } from './ProgressSheet';
import { ScheduleTiles } from './ScheduleTiles';

/** The current `book` as a member sees it on Club home, with progress and the nearest sections. */
export function ClubReadingSummary({
  club,
  book,
}: {
  club: Club;
  book: BookSummary;
}): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { data: reading } = useClubReadingQuery(club.id);
  const target = useOwnEdition(book);
  const progress = useProgressComparison(target, reading?.averageFraction ?? null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRead = target.entry?.shelf === 'read';
  return (
    <View style={styles.summary}>
      <CurrentBook club={club} ownEdition={target.book} progress={progress} />
      {reading && reading.sections.length > 0 && (
        <ScheduleTiles
          sections={convertSections(reading.sections, book.pageCount, target.book.pageCount)}
          isPreview
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="link"
          size="small"
          icon={isRead ? RotateCcw : Bookmark}
          label={t(isRead ? 'reading.reread.action' : 'reading.progress.updateLabel')}
          onPress={() => setIsSheetVisible(true)}
        />
        <Button
          variant="plain"
          size="small"
          trailingIcon={ChevronRight}
          label={t('reading.club.title')}
          onPress={() => pushScreen('ClubReading', { clubId: club.id })}
        />
      </View>
      <ProgressSheet
        target={target}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -8,
    marginBottom: -12,
  },
});
