import { catalogRoutes, type BookSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditionChooser } from '../../components/book/EditionChooser';
import { describeEdition, joinDetails } from '../../components/book/joinDetails';
import { NameChooser } from '../../components/catalogModeration/NameChooser';
import { ChoiceScreenLayout } from '../../components/layouts/ChoiceScreenLayout';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useCatalogMutation } from '../../hooks/books/useCatalogModeration';
import type { RootStackScreenProps } from '../../navigation/types';

interface MergeRecord {
  id: string;
  name: string;
}

/** Merges the work, edition, contributor or publisher of the params into the one chosen here. */
export function MergeDuplicateScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'MergeDuplicate'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { kind } = params;
  const getBookRecord = (book: BookSummary): MergeRecord =>
    kind === 'work'
      ? { id: book.workId, name: joinDetails(book.title, ...book.authors) }
      : { id: book.id, name: describeEdition(book) };
  const source = 'book' in params ? getBookRecord(params.book) : params;
  const { mutate, isPending } = useCatalogMutation(
    (targetId: string, apiClient) =>
      apiClient.call(catalogRoutes.mergeDuplicates, {
        body: { kind, sourceId: source.id, targetId },
      }),
    () => t('catalogModeration.merge.done'),
  );

  async function mergeInto(target: MergeRecord): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalogModeration.merge.question'),
      message: [
        t('catalogModeration.merge.source', { name: source.name }),
        t('catalogModeration.merge.target', { name: target.name }),
        t(`catalogModeration.merge.${kind === 'work' ? 'reversible' : 'irreversible'}`),
      ].join('\n\n'),
      confirmLabel: t('catalogModeration.merge.title'),
      destructive: kind !== 'work',
    });
    if (isConfirmed) mutate(target.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ChoiceScreenLayout
      title={t('catalogModeration.merge.title')}
      intro={t('catalogModeration.merge.intro', { name: source.name })}
      isSaving={isPending}
    >
      {'book' in params ? (
        <EditionChooser
          book={params.book}
          scope={kind === 'work' ? 'works' : 'books'}
          onSelect={book => void mergeInto(getBookRecord(book))}
        />
      ) : (
        <NameChooser
          kind={params.kind}
          excludedId={source.id}
          onSelect={target => void mergeInto(target)}
        />
      )}
    </ChoiceScreenLayout>
  );
}
