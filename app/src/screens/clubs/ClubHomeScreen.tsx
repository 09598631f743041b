import type { ClubDetail } from '@derkenar/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HiddenClubNotice } from '../../components/account/StatusNotices';
import { ClubHero } from '../../components/club/ClubHero';
import { CLUB_TABS, ClubHomeList, type ClubTab } from '../../components/club/ClubHomeList';
import { ClubLoader } from '../../components/club/ClubLoader';
import { ClubOptionsSheet } from '../../components/club/ClubOptionsSheet';
import { ClubOverview } from '../../components/club/ClubOverview';
import { CurrentBook } from '../../components/club/CurrentBook';
import { MembershipNotice } from '../../components/club/MembershipNotice';
import { ClubEvents } from '../../components/event/ClubEvents';
import { DetailScreenLayout } from '../../components/layouts/DetailScreenLayout';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { ClubReadingSummary } from '../../components/reading/ClubReadingSummary';
import { Button } from '../../components/ui/Button';
import { PillTabs } from '../../components/ui/PillTabs';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import type { RootStackScreenProps } from '../../navigation/types';
import { isClubAdmin, isClubMember } from '../../services/cache/clubCache';

const HERO_CAPTION_HEIGHT = 84;

type ClubHomeProps = RootStackScreenProps<'ClubHome'>;

function ClubHome({
  club,
  query,
  navigation,
  route,
}: ClubHomeProps & { club: ClubDetail; query: ListQuery }): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const [selectedTab, setSelectedTab] = useState<ClubTab>('overview');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const clubId = club.id;
  const isMember = isClubMember(club);
  const tab = isMember ? selectedTab : 'overview';
  const openSheet = (): void => setIsSheetVisible(true);

  return (
    <>
      <DetailScreenLayout
        title={club.name}
        onBack={navigation.goBack}
        actions={[
          {
            icon: Share2,
            label: t('clubs.link.share'),
            onPress: () => shareLink({ name: 'ClubHome', params: { clubId } }, club.name),
          },
          { icon: Ellipsis, label: t('clubs.home.options'), onPress: openSheet },
        ]}
        hero={<ClubHero club={club} onMembershipPress={openSheet} />}
        heroCaptionHeight={HERO_CAPTION_HEIGHT}
        card={
          isMember && club.currentBook ? (
            <ClubReadingSummary club={club} book={club.currentBook} />
          ) : (
            <CurrentBook club={club} />
          )
        }
        renderList={listProps => (
          <ClubHomeList {...listProps} club={club} tab={tab} headerQuery={query} />
        )}
      >
        <OfflineBanner style={styles.banner} />
        {club.isHidden && <HiddenClubNotice clubId={clubId} />}
        <MembershipNotice club={club} inviteToken={route.params.inviteToken} />
        {isMember && (
          <PillTabs
            tabs={CLUB_TABS.map(value => ({ value, label: t(`clubs.home.tabs.${value}`) }))}
            value={tab}
            onChange={setSelectedTab}
          />
        )}
        {tab === 'overview' && <ClubOverview club={club} />}
        {tab === 'posts' && !club.isArchived && (
          <Button
            variant="secondary"
            icon={PenLine}
            label={t('clubs.posts.write')}
            onPress={() => navigation.push('Composer', { clubId })}
          />
        )}
        {tab === 'events' && <ClubEvents club={club} />}
        {tab === 'members' && isClubAdmin(club) && (
          <Button
            variant="secondary"
            icon={UserRoundCog}
            label={t('clubs.members.manage')}
            onPress={() => navigation.push('ClubMembers', { clubId })}
          />
        )}
      </DetailScreenLayout>
      <ClubOptionsSheet
        club={club}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function ClubHomeScreen(props: ClubHomeProps): ReactElement {
  return (
    <ClubLoader clubId={props.route.params.clubId}>
      {(club, query) => <ClubHome {...props} club={club} query={query} />}
    </ClubLoader>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 0, marginBottom: 0 } });
