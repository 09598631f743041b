import type { BookDetail } from '@derkenar/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { useBookCredits } from '../../hooks/books/useBookCredits';
import { joinDetails } from '../../utils/joinDetails';
import { Text } from '../ui/Text';

/** An edition's title, contributors and imprint, without the fields that it lacks. */
export function BookFacts({ book }: { book: BookDetail }): ReactElement {
  const { t } = useTranslation();
  const { authors, translators, pageCount, isbn13 } = book;
  const imprint = joinDetails(
    book.publisher,
    book.year,
    pageCount && t('book.pageCount', { count: pageCount }),
  );
  const credits = useBookCredits(book);

  function renderNames(names: string[]): ReactElement[] {
    return names.map((name, index) => {
      const credit = credits.find(candidate => candidate.name === name);
      return (
        <Fragment key={index}>
          {index > 0 && ', '}
          {credit ? (
            <NativeText role="link" onPress={credit.openPage} style={styles.link}>
              {name}
            </NativeText>
          ) : (
            name
          )}
        </Fragment>
      );
    });
  }

  return (
    <View style={styles.facts}>
      <Text role="heading" variant="title">
        {book.title}
      </Text>
      {book.subtitle ? <Text tone="secondary">{book.subtitle}</Text> : null}
      <View style={styles.contributors}>
        {authors.length > 0 && <Text variant="bodyStrong">{renderNames(authors)}</Text>}
        {translators.length > 0 && (
          <Text variant="caption" tone="secondary">
            {t('book.translatedBy')} <Text variant="captionStrong">{renderNames(translators)}</Text>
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
  link: { textDecorationLine: 'underline' },
  contributors: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
