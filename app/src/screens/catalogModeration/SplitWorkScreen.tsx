import { catalogRoutes } from '@derkenar/contract';
import Split from 'lucide-react-native/icons/split';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChoiceScreenLayout } from '../../components/layouts/ChoiceScreenLayout';
import { PagedList } from '../../components/layouts/PagedList';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { useTheme } from '../../context/ThemeContext';
import { useEditionsQuery } from '../../hooks/books/useBookQueries';
import { useCatalogMutation } from '../../hooks/books/useCatalogModeration';
import type { RootStackScreenProps } from '../../navigation/types';
import { describeEdition } from '../../utils/joinDetails';

export function SplitWorkScreen({
  navigation,
  route,
}: RootStackScreenProps<'SplitWork'>): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { bookId, workId } = route.params;
  const query = useEditionsQuery(bookId);
  const [selectedIds, setSelectedIds] = useState([bookId]);
  const { mutate, isPending } = useCatalogMutation(
    (bookIds: string[], apiClient) =>
      apiClient.call(catalogRoutes.splitWork, { params: { id: workId }, body: { bookIds } }),
    () => t('catalogModeration.split.done'),
  );
  const isValid =
    selectedIds.length > 0 && (query.hasNextPage || selectedIds.length < query.items.length);

  return (
    <ChoiceScreenLayout
      title={t('catalogModeration.split.title')}
      intro={t('catalogModeration.split.intro')}
      isSaving={isPending}
    >
      <PagedList
        query={query}
        items={query.items}
        renderItem={({ item }) => (
          <View style={{ paddingVertical: spacing.sm }}>
            <Checkbox
              label={describeEdition(item)}
              checked={selectedIds.includes(item.id)}
              onChange={isChecked =>
                setSelectedIds(ids =>
                  isChecked ? [...ids, item.id] : ids.filter(id => id !== item.id),
                )
              }
            />
          </View>
        )}
        keyExtractor={({ id }) => id}
        rowLayout="grouped"
        skeleton="person"
        empty={null}
      />
      <Button
        size="large"
        icon={Split}
        label={t('catalogModeration.split.submit')}
        disabled={!isValid}
        onPress={() => mutate(selectedIds, { onSuccess: () => navigation.goBack() })}
        style={{ margin: spacing.md, marginBottom: bottomInset + spacing.md }}
      />
    </ChoiceScreenLayout>
  );
}
