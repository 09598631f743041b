import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestionsQuery } from '../../hooks/users/useUserQueries';
import { ListGroup } from '../ui/ListGroup';
import { SkeletonList } from '../ui/SkeletonList';
import { FollowButton } from '../user/FollowButton';
import { UserRow } from '../user/UserRow';
import { FirstSteps } from './FirstSteps';

/** Readers to follow, or other first steps when there are none to suggest. */
export function ReaderSuggestions({ onFollow }: { onFollow: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useSuggestionsQuery();

  if (isLoading) return <SkeletonList shape="person" rowCount={3} />;
  if (!data?.users.length) return <FirstSteps />;
  return (
    <ListGroup title={t('feed.suggestions')}>
      {data.users.map(user => (
        <UserRow
          key={user.id}
          user={user}
          trailing={<FollowButton user={user} onFollow={onFollow} />}
        />
      ))}
    </ListGroup>
  );
}
