import type { BookSummary } from '@derkenar/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { replaceBook, type PostDraft } from '../../services/drafts/postDraft';
import { AttachedBook } from '../book/AttachedBook';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { RatingInput } from '../ui/RatingInput';
import { Text } from '../ui/Text';
import { TextAction } from '../ui/TextAction';

interface ComposerBookCardProps {
  book: BookSummary;
  draft: PostDraft;
  onChange: (fields: Partial<PostDraft>) => void;
}

/** The draft's book, and the rating that makes the post a review. A quotation has no rating. */
export function ComposerBookCard({ book, draft, onChange }: ComposerBookCardProps): ReactElement {
  const { t } = useTranslation();
  const { rating, club } = draft;
  const attachedBook = (
    <AttachedBook
      book={book}
      trailing={
        <IconButton
          icon={X}
          tone="secondary"
          label={t('composer.book.remove')}
          onPress={() => onChange(replaceBook(draft, null))}
          style={styles.removeButton}
        />
      }
    />
  );
  const hint =
    draft.requiresRating && rating === null
      ? t('composer.rating.requiredHint')
      : t(
          `${club ? 'clubs.posts' : 'composer.rating'}.${rating === null ? 'unratedHint' : 'ratedHint'}`,
        );
  if (draft.quotation) return attachedBook;
  return (
    <Card style={styles.card}>
      {attachedBook}
      <View style={[styles.row, styles.ratingRow]}>
        <Text aria-hidden variant="bodyStrong">
          {t('composer.rating.label')}
        </Text>
        <RatingInput
          label={t('composer.rating.label')}
          value={rating}
          onChange={nextRating => onChange({ rating: nextRating })}
        />
      </View>
      <View style={styles.row}>
        <Text variant="small" tone="secondary" aria-live="polite" style={styles.hint}>
          {hint}
        </Text>
        {rating !== null && (
          <TextAction label={t('common.rating.clear')} onPress={() => onChange({ rating: null })} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  removeButton: { alignSelf: 'flex-start', marginTop: -10, marginRight: -12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44, marginHorizontal: 8 },
  ratingRow: { justifyContent: 'space-between', marginTop: 6 },
  hint: { flex: 1, paddingVertical: 4 },
});
