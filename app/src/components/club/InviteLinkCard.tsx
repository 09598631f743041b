import type { Club, ClubInvite } from '@derkenar/contract';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRevokeInviteMutation } from '../../hooks/clubs/useClubMutations';
import { useConfirmClubAction } from '../../hooks/clubs/useConfirmClubAction';
import { useCopyLink } from '../../hooks/navigation/useCopyLink';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { LinkTarget } from '../../services/deepLinks';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ClubFact } from './ClubFact';

/** An invite link with its use count, and buttons that copy, share and revoke it. */
export function InviteLinkCard({ club, invite }: { club: Club; invite: ClubInvite }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const copyLink = useCopyLink();
  const shareLink = useShareLink();
  const confirmAction = useConfirmClubAction();
  const { mutate: revokeInvite } = useRevokeInviteMutation(club.id);
  const target: LinkTarget = { name: 'ClubInvite', params: { token: invite.token } };
  return (
    <Card style={styles.card}>
      <Card variant="inset">
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" selectable>
          {invite.url}
        </Text>
      </Card>
      <ClubFact
        icon={UsersRound}
        text={joinDetails(
          t('clubs.invites.useCount', { count: invite.useCount }),
          formatRelativeTime(invite.createdAt),
        )}
      />
      <View style={styles.actions}>
        <Button
          size="small"
          variant="tonal"
          icon={Copy}
          label={t('clubs.invites.copy')}
          onPress={() => copyLink(target)}
        />
        <Button
          size="small"
          variant="tonal"
          icon={Share2}
          label={t('clubs.invites.share')}
          onPress={() => shareLink(target, club.name)}
        />
        <IconButton
          icon={Trash}
          tone="error"
          label={t('clubs.confirm.revokeInvite.label')}
          onPress={() => confirmAction('revokeInvite', () => revokeInvite({ inviteId: invite.id }))}
          style={styles.revokeButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  revokeButton: { marginLeft: 'auto', marginRight: -8 },
});
