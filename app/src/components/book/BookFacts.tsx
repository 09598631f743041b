import type { BookSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { joinDetails } from './joinDetails';

/** An edition's title, contributors and imprint, without the fields that it lacks. */
export function BookFacts({ book }: { book: BookSummary }): ReactElement {
  const { t } = useTranslation();
  const { authors, translators, pageCount, isbn13 } = book;
  const imprint = joinDetails(
    book.publisher,
    book.year,
    pageCount && t('book.pageCount', { count: pageCount }),
  );
  return (
    <View style={styles.facts}>
      <Text role="heading" variant="title">
        {book.title}
      </Text>
      {book.subtitle ? <Text tone="secondary">{book.subtitle}</Text> : null}
      <View style={styles.contributors}>
        {authors.length > 0 && <Text variant="bodyStrong">{authors.join(', ')}</Text>}
        {translators.length > 0 && (
          <Text variant="caption" tone="secondary">
            {t('book.translatedBy')} <Text variant="captionStrong">{translators.join(', ')}</Text>
          </Text>
        )}
      </View>
      {imprint !== '' && (
        <Text variant="caption" tone="secondary">
          {imprint}
        </Text>
      )}
      {isbn13 !== null && (
        <Text selectable variant="caption" tone="secondary">
          {t('book.isbn', { isbn: isbn13 })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 1 },
  contributors: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
