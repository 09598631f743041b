import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRecentSearches } from '../../hooks/library/useRecentSearches';
import { createStyles } from '../../hooks/ui/createStyles';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';

export function RecentSearchList({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { searches, clearSearches } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title={t('library.recent.title')} style={styles.title} />
        <Button
          variant="plain"
          size="small"
          label={t('library.recent.clear')}
          aria-label={t('library.recent.clearLabel')}
          onPress={clearSearches}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.searches}
      >
        {searches.map(text => (
          <Button
            key={text}
            variant="secondary"
            size="small"
            icon={Clock}
            label={text}
            onPress={() => onSelect(text)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', paddingHorizontal: spacing.md },
  title: { flex: 1 },
  searches: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
