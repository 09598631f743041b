import type { ExistingUserSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';

const MAX_SUGGESTION_COUNT = 8;

interface MentionSuggestionsProps {
  users: readonly ExistingUserSummary[];
  onSelect: (handle: string) => void;
}

/** One row of readers to mention, which leaves the text visible above the keyboard. */
export function MentionSuggestions({
  users,
  onSelect,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (users.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.row}
    >
      {users.slice(0, MAX_SUGGESTION_COUNT).map(user => (
        <Pressable
          key={user.id}
          accessibilityHint={t('composer.mentionHint')}
          onPress={() => onSelect(user.handle)}
          style={styles.suggestion}
        >
          <UserAvatar user={user} size={32} />
          <View style={styles.labels}>
            <Text variant="captionStrong" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {`@${user.handle}`}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  labels: { maxWidth: 160 },
}));
