import { TEXT_LIMITS, shelfRoutes } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachedBook } from '../../components/book/AttachedBook';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { useFormExit } from '../../hooks/forms/useFormExit';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
import type { RootStackScreenProps } from '../../navigation/types';
import { formatErrorMessage } from '../../services/api/errorMessage';

const noteSchema = shelfRoutes.saveShelfItem.body.pick({ note: true });

export function ShelfNoteScreen({
  navigation,
  route,
}: RootStackScreenProps<'ShelfNote'>): ReactElement {
  const { t } = useTranslation();
  const { shelveBook } = useShelfActions();
  const { book, entry } = route.params;
  const initialNote = entry.note ?? '';
  const [note, setNote] = useState(initialNote);
  const exitForm = useFormExit(note !== initialNote);
  const { data, error } = noteSchema.safeParse({ note });

  function saveNote(): void {
    shelveBook(book, { shelf: entry.shelf, note: data?.note || null }, () =>
      exitForm(navigation.goBack),
    );
  }

  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('shelf.note.title')} onBack={navigation.goBack} />}
      footer={<Button size="large" label={t('common.save')} disabled={!data} onPress={saveNote} />}
    >
      <AttachedBook book={book} />
      <TextField
        multiline
        numberOfLines={10}
        labelHidden
        label={t('shelf.note.title')}
        hint={t('shelf.note.hint')}
        error={error && formatErrorMessage(error)}
        characterLimit={TEXT_LIMITS.privateNote}
        value={note}
        onChangeText={setNote}
      />
    </FormScreenLayout>
  );
}
