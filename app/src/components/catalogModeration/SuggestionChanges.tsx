import type { BookFields, BookSuggestion } from '@derkenar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BOOK_FIELD_NAMES,
  formatFieldValue,
  type BookFieldName,
} from '../../hooks/books/useBookForm';
import { createStyles } from '../../hooks/ui/createStyles';
import { BookCover } from '../book/BookCover';
import { layoutStyles } from '../moderation/layoutStyles';
import { AuthenticatedImage } from '../photo/AuthenticatedImage';
import { Text } from '../ui/Text';

const COVER_WIDTH = 96;

/** The proposed values, and for an edit the current ones beside them. */
export function SuggestionChanges({
  suggestion: { kind, book, fields, cover },
}: {
  suggestion: BookSuggestion;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEdit = kind === 'edit';
  const names = BOOK_FIELD_NAMES.filter(name =>
    isEdit ? fields[name] !== undefined : formatFieldValue(fields[name]) !== '',
  );

  function renderValue(value: BookFields[BookFieldName] | undefined): ReactElement {
    const text = formatFieldValue(value);
    return (
      <Text variant="caption" tone={text ? 'default' : 'secondary'}>
        {text || t('catalogModeration.noValue')}
      </Text>
    );
  }

  function renderChange(label: string, current: ReactNode, proposed: ReactNode): ReactElement {
    if (!isEdit) {
      return (
        <View key={label} style={styles.row}>
          <Text variant="caption" tone="secondary" style={styles.label}>
            {label}
          </Text>
          <View style={layoutStyles.fill}>{proposed}</View>
        </View>
      );
    }
    return (
      <View key={label} style={layoutStyles.column}>
        <Text variant="captionStrong">{label}</Text>
        <View style={styles.row}>
          <View style={styles.cell}>
            <Text variant="smallStrong" tone="secondary">
              {t('catalogModeration.current')}
            </Text>
            {current}
          </View>
          <View style={[styles.cell, styles.proposedCell]}>
            <Text variant="smallStrong" tone="success">
              {t('catalogModeration.proposed')}
            </Text>
            {proposed}
          </View>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.changes}>
      {names.map(name =>
        renderChange(
          t(`bookForm.fields.${name}`),
          renderValue(book[name]),
          renderValue(fields[name]),
        ),
      )}
      {cover &&
        renderChange(
          t('bookForm.cover.label'),
          <BookCover title={book.title} coverUrl={book.coverUrl} width={COVER_WIDTH} />,
          <AuthenticatedImage
            url={cover.url}
            contentFit="contain"
            accessibilityLabel={t('bookForm.cover.label')}
            style={styles.cover}
          />,
        )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  changes: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { width: '34%' },
  cell: { flex: 1, gap: 2, padding: 10, borderRadius: 12, backgroundColor: colors.inset },
  proposedCell: { backgroundColor: colors.successSurface },
  cover: { width: COVER_WIDTH, height: COVER_WIDTH * 1.5 },
}));
