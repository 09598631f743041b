import { catalogRoutes, type Book } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditionChooser } from '../../components/book/EditionChooser';
import {
  MergeSummary,
  type MergePair,
  type MergeRecord,
} from '../../components/catalogModeration/MergeSummary';
import { NameChooser } from '../../components/catalogModeration/NameChooser';
import { FormSheet } from '../../components/forms/FormSheet';
import { ChoiceScreenLayout } from '../../components/layouts/ChoiceScreenLayout';
import { Text } from '../../components/ui/Text';
import { useCatalogMutation } from '../../hooks/books/useCatalogModeration';
import { useFormatEditionCount } from '../../hooks/books/useFormatEditionCount';
import type { RootStackScreenProps } from '../../navigation/types';
import { describeEdition, joinDetails } from '../../utils/joinDetails';

/** Merges the work, edition, contributor or publisher of the params with the one chosen here. */
export function MergeDuplicateScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'MergeDuplicate'>): ReactElement {
  const { t } = useTranslation();
  const formatEditionCount = useFormatEditionCount();
  const [pair, setPair] = useState<MergePair>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { kind } = params;
  const getBookRecord = (book: Book): MergeRecord =>
    kind === 'work'
      ? { id: book.workId, name: joinDetails(book.title, ...book.authors), size: book.editionCount }
      : { id: book.id, name: describeEdition(book), size: book.ratingCount };
  const current =
    'book' in params ? getBookRecord(params.book) : { ...params, size: params.editionCount };
  const canKeepCurrent = !('book' in params) || params.book.isListed;
  const { mutate, isPending } = useCatalogMutation(
    ({ source, target }: MergePair, apiClient) =>
      apiClient.call(catalogRoutes.mergeDuplicates, {
        body: { kind, sourceId: source.id, targetId: target.id },
      }),
    () => t('catalogModeration.merge.done'),
  );

  function selectRecord(other: MergeRecord): void {
    const keepsCurrent = canKeepCurrent && current.size > other.size;
    setPair(keepsCurrent ? { source: other, target: current } : { source: current, target: other });
    setIsSheetVisible(true);
  }

  return (
    <ChoiceScreenLayout
      title={t('catalogModeration.merge.title')}
      intro={t('catalogModeration.merge.intro', { name: current.name })}
      isSaving={isPending}
    >
      {'book' in params ? (
        <EditionChooser
          book={params.book}
          scope={kind === 'work' ? 'works' : 'books'}
          searchesTitle={kind === 'work' || params.book.editionCount <= 1}
          onSelect={book => selectRecord(getBookRecord(book))}
        />
      ) : (
        <NameChooser
          kind={params.kind}
          record={params}
          onSelect={other => selectRecord({ ...other, size: other.editionCount })}
        />
      )}
      {pair && (
        <FormSheet
          title={t('catalogModeration.merge.question')}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          form={{
            isSubmitting: isPending,
            submitForm: () => mutate(pair, { onSuccess: () => navigation.goBack() }),
          }}
          submitLabel={t('catalogModeration.merge.title')}
        >
          <MergeSummary
            pair={pair}
            formatSize={count =>
              kind === 'edition'
                ? t('catalogModeration.merge.ratingCount', { count })
                : formatEditionCount(count)
            }
            onSwap={
              canKeepCurrent
                ? () => setPair({ source: pair.target, target: pair.source })
                : undefined
            }
          />
          <Text variant="caption" tone="secondary">
            {t(`catalogModeration.merge.${kind === 'work' ? 'reversible' : 'irreversible'}`)}
          </Text>
        </FormSheet>
      )}
    </ChoiceScreenLayout>
  );
}
