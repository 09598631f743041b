import { QUEUE_VIEWS, REPORT_REASONS, REPORT_TARGET_TYPES } from '@derkenar/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQueueCounts, type QueueFilters } from '../../hooks/moderation/useModerationQueries';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { layoutStyles } from './layoutStyles';

interface QueueFilterBarProps {
  filters: QueueFilters;
  onChange: (filters: QueueFilters) => void;
}

/** The queue's four views, and its filters by reason and type. */
export function QueueFilterBar({ filters, onChange }: QueueFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const counts = useQueueCounts();
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = [filters.reason, filters.targetType].filter(Boolean).length;
  return (
    <View>
      <ChipGroup
        scrollable
        label={t('moderation.tabs.queue')}
        options={QUEUE_VIEWS}
        value={filters.view}
        getOptionLabel={view =>
          joinDetails(t(`moderation.queue.views.${view}`), counts[view] ?? null)
        }
        // An automatic flag has no reason.
        onChange={view =>
          onChange({ ...filters, view, reason: view === 'flags' ? undefined : filters.reason })
        }
      />
      <View style={[layoutStyles.row, layoutStyles.inset]}>
        <Text variant="caption" tone="secondary" style={layoutStyles.fill}>
          {t(
            filters.view === 'decided'
              ? 'moderation.queue.latestFirst'
              : 'moderation.queue.oldestFirst',
          )}
        </Text>
        <Button
          size="small"
          variant={filterCount > 0 ? 'primary' : 'plain'}
          icon={SlidersHorizontal}
          label={joinDetails(t('moderation.queue.filter'), filterCount)}
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Sheet title={t('moderation.queue.filter')} visible={isOpen} onClose={() => setIsOpen(false)}>
        <View style={layoutStyles.card}>
          <ChipGroup
            label={t('moderation.queue.type')}
            options={[undefined, ...REPORT_TARGET_TYPES]}
            value={filters.targetType}
            getOptionLabel={option =>
              t(option ? `moderation.targetTypes.${option}` : 'common.seeAll')
            }
            onChange={targetType => onChange({ ...filters, targetType })}
          />
          {filters.view !== 'flags' && (
            <ChipGroup
              label={t('moderation.queue.reason')}
              options={[undefined, ...REPORT_REASONS]}
              value={filters.reason}
              getOptionLabel={option => t(option ? `report.reasons.${option}` : 'common.seeAll')}
              onChange={reason => onChange({ ...filters, reason })}
            />
          )}
          <Button size="large" label={t('common.done')} onPress={() => setIsOpen(false)} />
        </View>
      </Sheet>
    </View>
  );
}
