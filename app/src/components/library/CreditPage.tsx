import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CreditRole } from '../../hooks/books/useBookCredits';
import { useCreditedBooksQuery } from '../../hooks/books/useCatalogQueries';
import { useFormatEditionCount } from '../../hooks/books/useFormatEditionCount';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { createStyles } from '../../hooks/ui/createStyles';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { artworkColors } from '../../theme/colors';
import { getCoverColor } from '../../utils/coverColor';
import { joinDetails } from '../../utils/joinDetails';
import { CREDIT_ICONS } from '../book/creditIcons';
import { HeroGradient } from '../illustrations/HeroGradient';
import { DetailScreenLayout } from '../layouts/DetailScreenLayout';
import { PagedList } from '../layouts/PagedList';
import { OfflineBanner } from '../network/OfflineBanner';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { PillTabs } from '../ui/PillTabs';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { BookResultRow } from './BookResultRow';

const HERO_HEIGHT = 168;

interface CreditPageProps {
  id: string;
  name: string;
  /** Several roles show as tabs. */
  credits: { role: CreditRole; editionCount: number }[];
  initialRole: CreditRole;
}

/** The page of an author, translator or publisher, with their books. */
export function CreditPage({ id, name, credits, initialRole }: CreditPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const pushScreen = usePushScreen();
  const formatEditionCount = useFormatEditionCount();
  const { top: topInset } = useSafeAreaInsets();
  const isModerator = useCurrentUser().role === 'moderator';
  const [activeRole, setActiveRole] = useState(initialRole);
  const query = useCreditedBooksQuery(id, activeRole);
  const kind = activeRole === 'publisher' ? 'publisher' : 'contributor';
  const mergeAction = {
    icon: Merge,
    label: t(`catalogModeration.merge.actions.${kind}`),
    onPress: () =>
      pushScreen('MergeDuplicate', {
        kind,
        id,
        name,
        editionCount: credits.reduce((sum, credit) => sum + credit.editionCount, 0),
      }),
  };

  return (
    <DetailScreenLayout
      title={name}
      onBack={() => navigation.goBack()}
      actions={isModerator ? [mergeAction] : []}
      heroHeight={HERO_HEIGHT + topInset}
      hero={
        <View style={styles.hero}>
          <HeroGradient color={getCoverColor(name)} />
          <View style={styles.ring}>
            <Avatar name={name} size={84} />
          </View>
        </View>
      }
      card={
        <>
          <Text role="heading" variant="title" align="center">
            {name}
          </Text>
          <View style={styles.tags}>
            {credits.map(({ role, editionCount }) => (
              <Tag
                key={role}
                icon={CREDIT_ICONS[role]}
                label={joinDetails(t(`catalog.roles.${role}`), formatEditionCount(editionCount))}
              />
            ))}
          </View>
        </>
      }
      renderList={listProps => (
        <PagedList
          {...listProps}
          query={query}
          items={query.items}
          renderItem={({ item }) => (
            <BookResultRow
              book={item}
              query=""
              onPress={() => pushScreen('BookDetail', { bookId: item.id })}
            />
          )}
          keyExtractor={book => book.id}
          rowLayout="grouped"
          skeleton="book"
          empty={<NoCreditedBooks />}
        />
      )}
    >
      <OfflineBanner style={styles.banner} />
      {credits.length > 1 ? (
        <PillTabs
          tabs={credits.map(({ role }) => ({ value: role, label: t(`catalog.books.${role}`) }))}
          value={activeRole}
          onChange={setActiveRole}
        />
      ) : (
        <Text role="heading" variant="subheading">
          {t(`catalog.books.${activeRole}`)}
        </Text>
      )}
    </DetailScreenLayout>
  );
}

export function NoCreditedBooks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="shelf"
      title={t('catalog.empty.title')}
      message={t('catalog.empty.message')}
      action={{
        label: t('bookForm.missing.action'),
        onPress: () => navigation.navigate('SuggestBook', { query: '' }),
      }}
    />
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: sizes.heroOverlap + spacing.md,
  },
  ring: {
    padding: 4,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: artworkColors.paleGold,
  },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.sm,
  },
  banner: { marginHorizontal: 0, marginBottom: 0 },
}));
