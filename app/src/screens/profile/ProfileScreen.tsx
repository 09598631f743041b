import type { PostKind } from '@derkenar/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HiddenProfileNotice } from '../../components/account/StatusNotices';
import { SceneIllustration } from '../../components/illustrations/SceneIllustration';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { DetailScreenLayout } from '../../components/layouts/DetailScreenLayout';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { FollowRequestNotice } from '../../components/profile/FollowRequestNotice';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { ProfileOptionsSheet } from '../../components/profile/ProfileOptionsSheet';
import { ProfilePostList } from '../../components/profile/ProfilePostList';
import { ShelfCountCards } from '../../components/profile/ShelfCountCards';
import { ProfileGoal } from '../../components/statistics/ProfileGoal';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillTabs } from '../../components/ui/PillTabs';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { useUserQuery } from '../../hooks/users/useUserQueries';
import type { RootStackScreenProps } from '../../navigation/types';

const MIN_BANNER_HEIGHT = 192;
/** The height below the status bar that keeps the avatar clear of the back button. */
const BANNER_CLEARANCE = 152;
const TAB_KINDS = ['review', 'text', 'quotation'] as const;

export function ProfileScreen({
  navigation,
  route,
}: RootStackScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { handle } = route.params;
  const { top: topInset } = useSafeAreaInsets();
  const shareLink = useShareLink();
  const viewer = useCurrentUser();
  // The route keeps the old handle when the viewer changes theirs from this screen.
  const [initialViewerHandle] = useState(viewer.handle);
  const isOwn = [initialViewerHandle, viewer.handle].includes(handle.toLowerCase());
  const query = useUserQuery(isOwn ? { id: viewer.id } : { handle });
  const [kind, setKind] = useState<PostKind>('review');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const user = query.data ?? (isOwn ? viewer : undefined);

  if (!user) {
    return (
      <DetailScreenFallback
        title={t('profile.title')}
        query={query}
        skeleton="post"
        onBack={navigation.goBack}
        notFound={
          <EmptyState
            illustration="people"
            title={t('profile.notFound.title')}
            message={t('profile.notFound.message')}
            action={{
              label: t('navigation.menu.findReaders'),
              onPress: () => navigation.replace('ReaderSearch'),
            }}
          />
        }
      />
    );
  }

  const shareAction = {
    icon: Share2,
    label: t('profile.share'),
    onPress: () =>
      shareLink({ name: 'Profile', params: { handle: user.handle } }, user.displayName),
  };
  const optionsAction = {
    icon: Ellipsis,
    label: t('profile.options'),
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <>
      <DetailScreenLayout
        title={user.displayName}
        onBack={navigation.goBack}
        actions={isOwn ? [shareAction] : [shareAction, optionsAction]}
        hero={<SceneIllustration seed={user.id} />}
        heroHeight={Math.max(MIN_BANNER_HEIGHT, topInset + BANNER_CLEARANCE)}
        renderList={listProps => (
          <ProfilePostList
            {...listProps}
            headerQuery={query}
            user={user}
            isOwn={isOwn}
            kind={kind}
          />
        )}
      >
        <ProfileHeader user={user} isOwn={isOwn} />
        <OfflineBanner style={styles.banner} />
        {isOwn && <HiddenProfileNotice />}
        <FollowRequestNotice user={user} />
        {user.isContentVisible && (
          <>
            <ShelfCountCards user={user} isOwn={isOwn} />
            {isOwn && <ProfileGoal />}
            <PillTabs
              tabs={TAB_KINDS.map(value => ({ value, label: t(`profile.tabs.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </>
        )}
      </DetailScreenLayout>
      <ProfileOptionsSheet
        user={user}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onBlock={navigation.goBack}
      />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 0, marginBottom: 0 } });
