import type { BookSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import type { Quotation } from '../../services/drafts/postDraft';
import { ExpandableText } from '../ui/ExpandableText';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { QuotationFrame } from './QuotationFrame';

const COLLAPSED_LINE_COUNT = 8;

interface QuotationCardProps {
  quotation: Quotation;
  book: BookSummary | null;
  /** On a book's page: names the edition's publisher instead of linking to the book. */
  hidesBook?: boolean;
  showsFullText?: boolean;
  onTextPress?: () => void;
}

/** A quotation in the serif face, with its author, book and page. */
export function QuotationCard({
  quotation: { text, page },
  book,
  hidesBook,
  showsFullText,
  onTextPress,
}: QuotationCardProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const authors = hidesBook ? '' : book?.authors.join(', ');
  const details = [hidesBook ? book?.publisher : book?.title, page && t('quotation.page', { page })]
    .filter(Boolean)
    .join(' · ');
  const source = (
    <Text variant="caption" tone="secondary" numberOfLines={3}>
      {authors ? <Text variant="captionStrong">{`${authors} · `}</Text> : null}
      {details}
    </Text>
  );
  return (
    <QuotationFrame>
      {showsFullText ? (
        <Text variant="quote" selectable>
          {text}
        </Text>
      ) : (
        <ExpandableText
          variant="quote"
          text={text}
          lineCount={COLLAPSED_LINE_COUNT}
          onPress={onTextPress}
        />
      )}
      {book && !hidesBook ? (
        <Pressable
          onPress={() => pushScreen('BookDetail', { bookId: book.id })}
          style={styles.source}
        >
          {source}
        </Pressable>
      ) : (
        <View style={styles.source}>{source}</View>
      )}
    </QuotationFrame>
  );
}

const styles = StyleSheet.create({
  source: { justifyContent: 'center', paddingTop: 8, paddingBottom: 12 },
});
