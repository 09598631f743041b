import type { BookDetail, BookTranslation } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTranslationsQuery } from '../../hooks/books/useCatalogQueries';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { RatingStars } from '../ui/RatingStars';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

/** The work's translations with their ratings. Renders nothing unless there are two to compare. */
export function TranslationList({ book }: { book: BookDetail }): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { data = [] } = useTranslationsQuery(book.id);
  const translations = data.filter(({ translators }) => translators.length > 0);
  const translatorIds = book.contributors
    .filter(({ role }) => role === 'translator')
    .map(({ id }) => id);
  if (translations.length < 2) return null;

  function renderTranslation({
    translators,
    editionCount,
    ratingAverage,
    ratingCount,
    book: edition,
  }: BookTranslation): ReactElement {
    const isCurrent =
      translators.length === translatorIds.length &&
      translators.every(({ id }) => translatorIds.includes(id));
    return (
      <ListRow
        key={edition.id}
        label={translators.map(({ name }) => name).join(', ')}
        description={joinDetails(
          isCurrent ? t('catalog.currentTranslation') : null,
          t('library.editionCount', { count: editionCount }),
        )}
        trailing={
          <View style={styles.rating}>
            {ratingAverage !== null && <RatingStars rating={ratingAverage} size={12} />}
            <Text variant="small" tone="secondary">
              {ratingCount > 0
                ? t('book.rating.count', { count: ratingCount })
                : t('book.rating.none')}
            </Text>
          </View>
        }
        onPress={isCurrent ? undefined : () => pushScreen('BookDetail', { bookId: edition.id })}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t('catalog.translations')} />
      <ListGroup>{translations.map(renderTranslation)}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ rating: { alignItems: 'flex-end' } });
