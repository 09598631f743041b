import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CatalogQueue } from '../../components/catalogModeration/CatalogQueue';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { AuditLog } from '../../components/moderation/AuditLog';
import { CaseQueue } from '../../components/moderation/CaseQueue';
import { TermList } from '../../components/moderation/TermList';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { PillTabs } from '../../components/ui/PillTabs';
import { Tag } from '../../components/ui/Tag';
import { usePendingSuggestionsQuery } from '../../hooks/books/useCatalogModeration';
import { useQueueCounts } from '../../hooks/moderation/useModerationQueries';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import type { RootStackScreenProps } from '../../navigation/types';

/** A pill tab is one entry here, with its label in `moderation.tabs`. */
const TAB_COMPONENTS = {
  queue: CaseQueue,
  books: CatalogQueue,
  terms: TermList,
  auditLog: AuditLog,
};
type TabName = keyof typeof TAB_COMPONENTS;

export function ModerationScreen({ navigation }: RootStackScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [tabName, setTabName] = useState<TabName>('queue');
  const counts: Partial<Record<TabName, number>> = {
    queue: Object.values(useQueueCounts()).reduce((sum, count) => sum + count, 0),
    books: usePendingSuggestionsQuery().data?.pages[0]?.pendingCount,
  };
  const TabContent = TAB_COMPONENTS[tabName];
  return (
    <Screen>
      <ScreenHeader
        title={t('moderation.title')}
        onBack={navigation.goBack}
        actions={
          !isLargeText && <Tag icon={ShieldCheck} tone="success" label={t('moderation.badge')} />
        }
      />
      <PillTabs
        tabs={(Object.keys(TAB_COMPONENTS) as TabName[]).map(value => ({
          value,
          label: t(`moderation.tabs.${value}`),
          count: counts[value] || undefined,
        }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      <OfflineBanner />
      <TabContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: 16, marginBottom: 8 } });
