import { shelfRoutes, type Book } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditionChooser } from '../../components/book/EditionChooser';
import { ChoiceScreenLayout } from '../../components/layouts/ChoiceScreenLayout';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useBookQuery } from '../../hooks/books/useBookQueries';
import { useCatalogMutation } from '../../hooks/books/useCatalogModeration';
import { useDrafts } from '../../hooks/outbox/useDrafts';
import type { RootStackScreenProps } from '../../navigation/types';
import { describeEdition } from '../../utils/joinDetails';

export function ChangeEditionScreen({
  navigation,
  route,
}: RootStackScreenProps<'ChangeEdition'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { book } = route.params;
  const isUnlisted = useBookQuery(book.id).data?.isListed === false;
  // A queued write that is sent after the move would shelve the old edition again.
  const hasQueuedWrite = [...useDrafts('setShelf'), ...useDrafts('setRating')].some(
    ({ payload }) => payload.book.id === book.id,
  );
  const { mutate, isPending } = useCatalogMutation(
    (editionId: string, apiClient) =>
      apiClient.call(shelfRoutes.changeEdition, {
        params: { bookId: book.id },
        body: { editionId },
      }),
    () => t('catalog.changeEdition.done'),
  );

  function closeScreen(bookId: string): void {
    if (navigation.getState().routes.at(-2)?.name === 'BookDetail')
      navigation.popTo('BookDetail', { bookId });
    else navigation.goBack();
  }

  async function moveEntry(edition: Book): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalog.changeEdition.question'),
      message: describeEdition(edition),
      confirmLabel: t('catalog.changeEdition.confirm'),
    });
    if (isConfirmed) mutate(edition.id, { onSuccess: () => closeScreen(edition.id) });
  }

  return (
    <ChoiceScreenLayout
      title={t('catalog.changeEdition.title')}
      intro={t('catalog.changeEdition.intro')}
      isSaving={isPending || hasQueuedWrite}
    >
      <OfflineBanner message="" />
      <EditionChooser
        book={book}
        scope={isUnlisted ? 'books' : 'editions'}
        searchesTitle={isUnlisted}
        onSelect={edition => void moveEntry(edition)}
      />
    </ChoiceScreenLayout>
  );
}
