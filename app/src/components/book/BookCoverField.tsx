import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookFormValues } from '../../hooks/books/useBookForm';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BookCover } from './BookCover';

/** Previews the cover and picks a photo, which is uploaded when the form is submitted. */
export function BookCoverField({
  form,
  currentUrl,
}: {
  form: SchemaForm<BookFormValues>;
  currentUrl: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { title, authors, cover } = form.values;
  const picker = usePhotoPicker({ onPicked: ([photo = null]) => form.selectValue('cover', photo) });
  return (
    <Card style={styles.card}>
      <BookCover title={title} author={authors} coverUrl={cover?.uri ?? currentUrl} width={68} />
      <View style={styles.labels}>
        <Text variant="label">{t('bookForm.cover.label')}</Text>
        <Text variant="caption" tone="secondary">
          {t('bookForm.cover.hint')}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={Camera}
          label={t(cover ? 'bookForm.cover.change' : 'bookForm.cover.add')}
          loading={picker.isProcessing}
          onPress={picker.openSheet}
          style={styles.button}
        />
      </View>
      <PhotoSourceSheet
        picker={picker}
        onRemove={cover ? () => form.selectValue('cover', null) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  labels: { flex: 1, gap: 2 },
  button: { alignSelf: 'flex-start' },
});
