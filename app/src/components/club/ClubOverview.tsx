import type { ClubDetail } from '@derkenar/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { usePostQuery } from '../../hooks/posts/usePostQueries';
import { isClubAdmin, isClubMember } from '../../services/cache/clubCache';
import { joinDetails } from '../../utils/joinDetails';
import { ClubEvents } from '../event/ClubEvents';
import { RecentPolls } from '../poll/RecentPolls';
import { PostCard } from '../post/PostCard';
import { ClubReadingLinks } from '../reading/ClubReadingLinks';
import { Banner } from '../ui/Banner';
import { ExpandableText } from '../ui/ExpandableText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { UserRow } from '../user/UserRow';
import { ClubChannels } from './ClubChannels';
import { ClubFact } from './ClubFact';

function PinnedPost({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: post } = usePostQuery(postId);
  if (!post) return null;
  return (
    <View>
      <SectionHeader title={t('clubs.posts.pinned')} />
      <PostCard post={post} hidesClub />
    </View>
  );
}

/** A club's description, admins and next events, and for members its channels. */
export function ClubOverview({ club }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const about = (
    <ListGroup title={t('clubs.home.about')}>
      <View style={styles.about}>
        {club.description !== '' && <ExpandableText text={club.description} />}
        <ClubFact icon={MapPin} text={joinDetails(club.district, club.city)} />
        {club.meetsOnline && <ClubFact icon={Video} text={t('clubs.form.meetsOnline')} />}
        {!club.isListed && <ClubFact icon={EyeOff} text={t('clubs.home.unlisted')} />}
      </View>
    </ListGroup>
  );

  const admins = club.admins.length > 0 && (
    <ListGroup title={t('clubs.home.admins')}>
      {club.admins.map(admin => (
        <UserRow key={admin.id} user={admin} />
      ))}
    </ListGroup>
  );

  if (!isClubMember(club)) {
    return (
      <>
        {about}
        <ClubEvents club={club} isPreview />
        {admins}
        <ClubFact icon={Lock} text={t('clubs.home.membersOnly')} />
      </>
    );
  }
  return (
    <>
      {club.requestCount > 0 && !club.isArchived && (
        <Banner
          icon={UserRoundPlus}
          title={t('clubs.requestCount', { count: club.requestCount })}
          action={{
            label: t('clubs.home.reviewRequests'),
            onPress: () => pushScreen('ClubMembers', { clubId: club.id, state: 'requested' }),
          }}
        />
      )}
      {isClubAdmin(club) && club.memberCount === 1 && !club.isArchived && (
        <ListGroup>
          <ListRow
            icon={UserRoundPlus}
            label={t('clubs.invites.firstMembers')}
            description={t('clubs.invites.emptyMessage')}
            onPress={() => pushScreen('ClubInviteLinks', { clubId: club.id })}
          />
        </ListGroup>
      )}
      <ClubChannels club={club} />
      <ClubEvents club={club} isPreview />
      <RecentPolls clubId={club.id} />
      <ClubReadingLinks clubId={club.id} />
      {club.pinnedPostId !== null && <PinnedPost postId={club.pinnedPostId} />}
      {about}
      {admins}
    </>
  );
}

const styles = StyleSheet.create({ about: { gap: 8, paddingVertical: 12 } });
