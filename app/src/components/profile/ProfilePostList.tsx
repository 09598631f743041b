import type { PostKind, User } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useUserPostsQuery } from '../../hooks/posts/usePostQueries';
import { DetailPostList, type DetailListProps } from '../book/DetailPostList';
import { useListPendingPosts } from '../post/PendingPostList';
import { EmptyState } from '../ui/EmptyState';

interface ProfilePostListProps extends DetailListProps {
  user: User;
  isOwn: boolean;
  kind: PostKind;
}

/** A reader's posts of one `kind`, or the locked state of a private account. */
export function ProfilePostList({
  user,
  isOwn,
  kind,
  ...listProps
}: ProfilePostListProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const query = useUserPostsQuery(user.id, kind, user.isContentVisible);
  const pendingPosts = useListPendingPosts({ kind });
  const writeAction = {
    label: t(`profile.empty.${kind}.action`),
    onPress: () => pushScreen('Composer', { kind }),
  };

  return (
    <DetailPostList
      {...listProps}
      query={user.isContentVisible ? query : null}
      pendingPosts={isOwn ? pendingPosts : []}
      hidesFollow
      empty={
        user.isContentVisible ? (
          <EmptyState
            illustration="feed"
            title={t(`profile.empty.${kind}.title`)}
            message={t(`profile.empty.${kind}.${isOwn ? 'own' : 'other'}`)}
            action={isOwn ? writeAction : undefined}
          />
        ) : (
          <EmptyState
            illustration="private"
            title={t('profile.locked.title')}
            message={t(
              `profile.locked.${user.followState === 'requested' ? 'requested' : 'message'}`,
            )}
          />
        )
      }
    />
  );
}
