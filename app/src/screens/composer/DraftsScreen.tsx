import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftCard } from '../../components/drafts/DraftCard';
import { ListCell } from '../../components/layouts/ListCell';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { useSavedDrafts } from '../../hooks/drafts/useSavedDrafts';
import type { RootStackScreenProps } from '../../navigation/types';
import type { SavedDraft } from '../../services/drafts/draftStore';

function renderDraft({ item }: { item: SavedDraft }): ReactElement {
  return <DraftCard {...item} />;
}

/** Drafts are in memory before any screen mounts, so this has no loading or offline state. */
export function DraftsScreen({ navigation }: RootStackScreenProps<'Drafts'>): ReactElement {
  const { t } = useTranslation();
  const drafts = useSavedDrafts();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={t('drafts.title')} onBack={navigation.goBack} />
      <FlashList
        CellRendererComponent={ListCell}
        data={drafts}
        renderItem={renderDraft}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        ListEmptyComponent={
          <EmptyState
            illustration="feed"
            title={t('drafts.empty.title')}
            message={t('drafts.empty.message')}
            action={{ label: t('drafts.empty.action'), onPress: () => navigation.push('Composer') }}
          />
        }
      />
    </Screen>
  );
}
