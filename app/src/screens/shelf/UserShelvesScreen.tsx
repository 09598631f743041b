import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShelfBrowser } from '../../components/shelf/ShelfBrowser';
import { EmptyState } from '../../components/ui/EmptyState';
import { useUserQuery } from '../../hooks/users/useUserQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function UserShelvesScreen({ route }: RootStackScreenProps<'UserShelves'>): ReactElement {
  const { t } = useTranslation();
  const { userId, shelf } = route.params;
  const { data: user } = useUserQuery({ id: userId });
  return (
    <ShelfBrowser
      title={user?.displayName ?? t('shelf.title')}
      userId={userId}
      initialShelf={shelf}
      fallbackCounts={user?.shelfCounts}
      renderEmptyShelf={() => (
        <EmptyState
          illustration="shelf"
          title={t('shelf.empty.title')}
          message={t('shelf.empty.other')}
        />
      )}
    />
  );
}
