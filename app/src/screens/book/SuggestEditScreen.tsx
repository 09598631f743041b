import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCoverField } from '../../components/book/BookCoverField';
import { BookForm } from '../../components/book/BookForm';
import { useBookForm } from '../../hooks/books/useBookForm';
import { useSendSuggestion } from '../../hooks/books/useSendSuggestion';
import { useToast } from '../../hooks/ui/useToast';
import type { RootStackScreenProps } from '../../navigation/types';

export function SuggestEditScreen({
  navigation,
  route,
}: RootStackScreenProps<'SuggestEdit'>): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const sendSuggestion = useSendSuggestion();
  const { book } = route.params;
  const form = useBookForm(book, async ({ changedFields, cover }) => {
    await sendSuggestion({ bookId: book.id, fields: changedFields, cover });
    showSuccess(t('bookForm.edit.sent'));
    return navigation.goBack;
  });
  return (
    <BookForm
      form={form}
      title={t('bookForm.edit.title')}
      intro={t('bookForm.edit.intro')}
      submitLabel={t('bookForm.submit')}
      coverField={<BookCoverField form={form} currentUrl={book.coverUrl} />}
    />
  );
}
