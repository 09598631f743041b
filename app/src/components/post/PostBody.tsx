import type { Post } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { AttachedBook } from '../book/AttachedBook';
import { PhotoGrid } from '../photo/PhotoGrid';
import type { ViewablePhoto } from '../photo/PhotoViewer';
import { QuotationCard } from '../quotation/QuotationCard';
import { SpoilerGate } from '../spoiler/SpoilerGate';
import { RichText } from '../text/RichText';
import { RatingStars } from '../ui/RatingStars';
import { Text } from '../ui/Text';
import { EditedMark } from './EditedMark';

const COLLAPSED_LINE_COUNT = 6;

interface PostBodyProps {
  post: Pick<
    Post,
    'id' | 'authorId' | 'spoiler' | 'quotation' | 'text' | 'book' | 'rating' | 'editedAt'
  > & { photos: ViewablePhoto[] };
  hidesBook?: boolean;
  showsFullText?: boolean;
  /** Shown beside the stars. */
  ratingCaption?: string;
  onTextPress?: () => void;
}

/** The text, quotation, photos, book and rating of a published or pending post. */
export function PostBody({
  post,
  hidesBook,
  showsFullText,
  ratingCaption,
  onTextPress,
}: PostBodyProps): ReactElement {
  const pushScreen = usePushScreen();
  const { text, quotation, editedAt, photos, book, rating } = post;
  const stars =
    rating === null ? null : (
      <View style={styles.rating}>
        <RatingStars rating={rating} />
        {ratingCaption !== undefined && (
          <Text variant="small" tone="secondary">
            {ratingCaption}
          </Text>
        )}
      </View>
    );
  const attachedBook = book && !hidesBook && (
    <AttachedBook
      book={book}
      detail={stars}
      onPress={() => pushScreen('BookDetail', { bookId: book.id })}
    />
  );
  return (
    <View style={styles.body}>
      {hidesBook && stars}
      <SpoilerGate kind="post" item={post} fallback={quotation && attachedBook}>
        {text !== '' && (
          <RichText
            text={text}
            lineCount={showsFullText ? undefined : COLLAPSED_LINE_COUNT}
            onPress={onTextPress}
          />
        )}
        {quotation && (
          <QuotationCard {...{ quotation, book, hidesBook, showsFullText, onTextPress }} />
        )}
        {editedAt !== null && (
          <View style={styles.editedMark}>
            <EditedMark />
          </View>
        )}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
      </SpoilerGate>
      {!quotation && attachedBook}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingTop: 8, paddingBottom: 12 },
  editedMark: { marginTop: -6 },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
