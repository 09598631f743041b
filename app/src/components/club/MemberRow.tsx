import type { Club, ClubMember, MemberChange } from '@derkenar/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useClubMemberMutation } from '../../hooks/clubs/useClubMutations';
import { useConfirmClubAction } from '../../hooks/clubs/useConfirmClubAction';
import { isClubAdmin } from '../../services/cache/clubCache';
import { ReaderActionButton } from '../profile/ReaderActionButton';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { UserRow } from '../user/UserRow';

/** A member, requester or removed member, with an admin's actions. In a list, `key` it by id. */
export function MemberRow({ club, member }: { club: Club; member: ClubMember }): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const confirmAction = useConfirmClubAction();
  const { mutate } = useClubMemberMutation(club.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { id: userId, displayName: name } = member;
  const changeMember = (change: MemberChange): void => mutate({ userId, ...change });

  if (member.state === 'requested') {
    return (
      <View>
        <UserRow user={member} />
        {member.joinAnswer ? (
          <Card variant="inset">
            <Text>{member.joinAnswer}</Text>
          </Card>
        ) : null}
        <View style={styles.decisions}>
          <ReaderActionButton
            user={member}
            label={t('clubs.confirm.decline.label')}
            onPress={() => confirmAction('decline', () => changeMember({ state: 'left' }), name)}
          />
          {!club.isArchived && (
            <ReaderActionButton
              user={member}
              variant="primary"
              label={t('clubs.members.approve')}
              onPress={() => changeMember({ state: 'active' })}
            />
          )}
        </View>
      </View>
    );
  }
  if (member.state === 'left') {
    return (
      <UserRow
        user={member}
        trailing={
          <ReaderActionButton
            user={member}
            label={t('clubs.confirm.barMember.label')}
            onPress={() =>
              confirmAction('barMember', () => changeMember({ state: 'removed' }), name)
            }
          />
        }
      />
    );
  }
  if (member.state === 'removed') {
    return (
      <UserRow
        user={member}
        trailing={
          !club.isArchived && (
            <ReaderActionButton
              user={member}
              label={t('clubs.members.readmit')}
              onPress={() => changeMember({ state: 'active' })}
            />
          )
        }
      />
    );
  }

  function listOptions(): SheetOption[] {
    const demoteMember = (): void => changeMember({ role: 'member' });
    if (userId === accountId) {
      return [
        {
          label: t('clubs.confirm.resign.label'),
          icon: ShieldOff,
          onPress: () => confirmAction('resign', demoteMember),
        },
      ];
    }
    return [
      member.role === 'admin'
        ? { label: t('clubs.members.demote'), icon: ShieldOff, onPress: demoteMember }
        : {
            label: t('clubs.confirm.promote.label'),
            icon: ShieldCheck,
            onPress: () => confirmAction('promote', () => changeMember({ role: 'admin' }), name),
          },
      {
        label: t('clubs.confirm.removeMember.label'),
        icon: UserRoundX,
        destructive: true,
        onPress: () =>
          confirmAction('removeMember', () => changeMember({ state: 'removed' }), name),
      },
    ];
  }

  return (
    <UserRow
      user={member}
      trailing={
        <View style={styles.trailing}>
          {member.role === 'admin' && <Tag label={t('clubs.members.admin')} />}
          {isClubAdmin(club) && (
            <>
              <IconButton
                icon={Ellipsis}
                tone="secondary"
                label={t('clubs.members.options', { name })}
                onPress={() => setIsSheetVisible(true)}
                style={styles.optionsButton}
              />
              <OptionsSheet
                title={name}
                options={listOptions()}
                visible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
              />
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  decisions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingVertical: 8,
  },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  optionsButton: { marginRight: -12 },
});
