import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { getFractionRead } from '../../services/reading/progressInput';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface ProgressSummaryProps {
  page: number;
  pageCount: number | null;
  style?: StyleProp<ViewStyle>;
}

/** A bar above "84 / 160 sayfa" and the percentage, or only the page without a page count. */
export function ProgressSummary({ page, pageCount, style }: ProgressSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (!pageCount) {
    return (
      <View style={style}>
        <Text variant="caption" tone="secondary">
          {page > 0 ? t('reading.page', { page }) : t('reading.progress.notStarted')}
        </Text>
      </View>
    );
  }
  const fraction = getFractionRead(page, pageCount);
  return (
    <View style={[styles.summary, style]}>
      <ProgressBar fraction={fraction} label={t('reading.progress.label')} />
      <View style={styles.labels}>
        <Text variant="caption" tone="secondary">
          {t('reading.progress.pages', { page, pageCount })}
        </Text>
        <Text variant="captionStrong">{formatPercent(fraction)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
});
