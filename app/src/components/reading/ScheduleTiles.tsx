import type { ScheduleSection } from '@derkenar/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerClock } from '../../hooks/events/useServerClock';
import { useCalendarFormatters } from '../../hooks/reading/useCalendarFormatters';
import { createStyles } from '../../hooks/ui/createStyles';
import { toCalendarDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const PREVIEW_COUNT = 3;
const STATE_ICONS = {
  past: { icon: CircleCheck, tone: 'success' },
  current: { icon: CircleDot, tone: 'warning' },
  future: { icon: CircleDashed, tone: 'secondary' },
} as const;

interface ScheduleTilesProps {
  sections: ScheduleSection[];
  /** Shows only the section that is due next and its neighbours, side by side. */
  isPreview?: boolean;
}

export function ScheduleTiles({ sections, isPreview }: ScheduleTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayMonth } = useCalendarFormatters();
  const today = useServerClock(nowMs => toCalendarDate(new Date(nowMs)));
  const currentIndex = sections.filter(section => section.dueOn < today).length;
  const startIndex = Math.max(0, Math.min(currentIndex - 1, sections.length - PREVIEW_COUNT));

  const tiles = sections.map(({ firstPage, lastPage, dueOn }, index) => {
    const otherState = index < currentIndex ? 'past' : 'future';
    const state = index === currentIndex ? 'current' : otherState;
    const date = dueOn === today ? t('events.today') : formatDayMonth(dueOn);
    const pages = t('reading.pageRange', { firstPage, lastPage });
    return (
      <View
        key={index}
        accessible
        role="listitem"
        aria-label={joinDetails(date, pages, t(`reading.schedule.states.${state}`))}
        style={[
          styles.tile,
          isPreview ? styles.previewTile : styles.rowTile,
          state === 'current' && styles.currentTile,
        ]}
      >
        <View style={styles.date}>
          <Icon {...STATE_ICONS[state]} size={isPreview ? 15 : 18} />
          <Text variant={isPreview ? 'captionStrong' : 'label'}>{date}</Text>
        </View>
        <Text variant={isPreview ? 'small' : 'body'} tone="secondary">
          {pages}
        </Text>
      </View>
    );
  });
  return (
    <View
      role="list"
      aria-label={t('reading.schedule.title')}
      style={[styles.list, isPreview && styles.preview]}
    >
      {isPreview ? tiles.slice(startIndex, startIndex + PREVIEW_COUNT) : tiles}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: 6 },
  preview: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { alignItems: 'center', borderRadius: 14, backgroundColor: colors.inset },
  previewTile: { flexGrow: 1, minWidth: '30%', gap: 1, paddingVertical: 7, paddingHorizontal: 6 },
  rowTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    padding: 12,
  },
  currentTile: { backgroundColor: colors.warningSurface },
  date: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
