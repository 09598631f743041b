import { bookSuggestionRoutes } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookForm } from '../../components/book/BookForm';
import { useAccount } from '../../context/AccountContext';
import { useBookForm } from '../../hooks/books/useBookForm';
import { useRefreshCatalog } from '../../hooks/books/useCatalogModeration';
import { useToast } from '../../hooks/ui/useToast';
import type { RootStackScreenProps } from '../../navigation/types';

/** Saves a moderator's values for a book, or approves a suggestion with them. */
export function CorrectBookScreen({
  navigation,
  route,
}: RootStackScreenProps<'CorrectBook'>): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const { showSuccess } = useToast();
  const refreshCatalog = useRefreshCatalog();
  const { bookId, suggestion } = route.params;
  const form = useBookForm(route.params.fields, async ({ changedFields: fields }) => {
    if (suggestion) {
      const { id, acceptsCover } = suggestion;
      await apiClient.call(bookSuggestionRoutes.decideSuggestion, {
        params: { id },
        body: { isApproved: true, fields, acceptsCover },
      });
    } else {
      await apiClient.call(bookSuggestionRoutes.saveBook, {
        params: { id: bookId },
        body: { fields },
      });
    }
    refreshCatalog();
    showSuccess(
      t(suggestion ? 'catalogModeration.approved' : 'catalogModeration.correction.saved'),
    );
    return navigation.goBack;
  });
  return (
    <BookForm
      form={form}
      title={t('catalogModeration.correction.title')}
      intro={t('catalogModeration.correction.intro')}
      submitLabel={t(suggestion ? 'catalogModeration.correction.approve' : 'common.save')}
    />
  );
}
