import { bookSuggestionRoutes, type BookSuggestion } from '@derkenar/contract';
import BookPlus from 'lucide-react-native/icons/book-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogMutation } from '../../hooks/books/useCatalogModeration';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AttachedBook } from '../book/AttachedBook';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { RejectButton } from './RejectButton';
import { SuggestionChanges } from './SuggestionChanges';

/** A pending suggestion with its three answers. It holds state, so key it by the suggestion's id. */
export function SuggestionCard({ suggestion }: { suggestion: BookSuggestion }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { formatRelativeTime } = useFormatters();
  const [acceptsCover, setAcceptsCover] = useState(true);
  const { id, kind, book, bookId, fields, user } = suggestion;
  const { mutate, isPending } = useCatalogMutation(
    (params: { id: string }, apiClient) =>
      apiClient.call(bookSuggestionRoutes.decideSuggestion, {
        params,
        body: { isApproved: true, acceptsCover },
      }),
    () => t('catalogModeration.approved'),
  );

  return (
    <Card role="article" style={layoutStyles.card}>
      <View style={layoutStyles.row}>
        <Tag
          tone={kind === 'edit' ? 'neutral' : 'warning'}
          icon={kind === 'edit' ? PenLine : BookPlus}
          label={t(`catalogModeration.kinds.${kind}`)}
        />
        <Text variant="small" tone="secondary" style={layoutStyles.trailing}>
          {joinDetails(user.displayName, formatRelativeTime(suggestion.createdAt))}
        </Text>
      </View>
      <AttachedBook book={book} onPress={() => pushScreen('BookDetail', { bookId })} />
      <SuggestionChanges suggestion={suggestion} />
      {suggestion.cover && (
        <Checkbox
          label={t('catalogModeration.acceptCover')}
          checked={acceptsCover}
          onChange={setAcceptsCover}
        />
      )}
      <View style={layoutStyles.row}>
        <RejectButton suggestion={suggestion} disabled={isPending} />
        <Button
          variant="secondary"
          size="small"
          label={t('catalogModeration.correct')}
          disabled={isPending}
          onPress={() =>
            pushScreen('CorrectBook', {
              bookId,
              fields: { ...book, ...fields },
              suggestion: { id, acceptsCover },
            })
          }
          style={layoutStyles.grow}
        />
        <Button
          size="small"
          label={t('catalogModeration.approve')}
          loading={isPending}
          onPress={() => mutate({ id })}
          style={layoutStyles.grow}
        />
      </View>
    </Card>
  );
}
