import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Link from 'lucide-react-native/icons/link';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClubChannels } from '../../components/club/ClubChannels';
import { ClubCover } from '../../components/club/ClubCover';
import { ClubLoader } from '../../components/club/ClubLoader';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { CountBadge } from '../../components/ui/CountBadge';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useClubStateMutation } from '../../hooks/clubs/useClubMutations';
import { useConfirmClubAction } from '../../hooks/clubs/useConfirmClubAction';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { RootStackScreenProps } from '../../navigation/types';

export function ClubSettingsScreen({
  navigation,
  route,
}: RootStackScreenProps<'ClubSettings'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const confirmAction = useConfirmClubAction();
  const { mutate: setClubState } = useClubStateMutation();
  const { clubId } = route.params;

  return (
    <ClubLoader clubId={clubId} requiresAdmin>
      {club => (
        <FormScreenLayout
          header={
            <>
              <ScreenHeader title={t('clubs.settings.title')} onBack={navigation.goBack} />
              <OfflineBanner />
            </>
          }
        >
          <ListGroup>
            <ListRow
              leading={<ClubCover club={club} style={styles.cover} />}
              label={club.name}
              description={t(club.isArchived ? 'clubs.archived' : 'clubs.settings.edit')}
              onPress={club.isArchived ? undefined : () => navigation.push('ClubForm', { clubId })}
            />
          </ListGroup>
          <ListGroup title={t('clubs.settings.membership')}>
            <ListRow
              icon={UserRoundPlus}
              label={t('clubs.settings.requests')}
              trailing={
                club.requestCount > 0 ? <CountBadge count={club.requestCount} /> : undefined
              }
              onPress={() => navigation.push('ClubMembers', { clubId, state: 'requested' })}
            />
            <ListRow
              icon={UsersRound}
              label={t('clubs.members.tabs.active')}
              value={formatNumber(club.memberCount)}
              onPress={() => navigation.push('ClubMembers', { clubId })}
            />
            {!club.isArchived && (
              <ListRow
                icon={Link}
                label={t('clubs.invites.title')}
                onPress={() => navigation.push('ClubInviteLinks', { clubId })}
              />
            )}
          </ListGroup>
          {!club.isArchived && <ClubChannels club={club} isEditing />}
          <ListGroup footnote={t('clubs.notice.archived.message')}>
            {club.isArchived ? (
              <ListRow
                icon={ArchiveRestore}
                label={t('clubs.settings.restore')}
                trailing={null}
                onPress={() => setClubState({ clubId, isArchived: false })}
              />
            ) : (
              <ListRow
                destructive
                icon={Archive}
                label={t('clubs.confirm.archive.label')}
                onPress={() =>
                  confirmAction('archive', () => setClubState({ clubId, isArchived: true }))
                }
              />
            )}
          </ListGroup>
        </FormScreenLayout>
      )}
    </ClubLoader>
  );
}

const styles = StyleSheet.create({ cover: { width: 56, height: 56, borderRadius: 16 } });
