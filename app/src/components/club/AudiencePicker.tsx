import type { ClubReference } from '@derkenar/contract';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useJoinedClubsQuery } from '../../hooks/clubs/useClubQueries';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { isClubMember } from '../../services/cache/clubCache';
import { Chip } from '../ui/Chip';
import { OptionsSheet } from '../ui/OptionsSheet';
import { Tag } from '../ui/Tag';

interface AudiencePickerProps {
  /** Null for the public audience. */
  club: ClubReference | null;
  /** Omit it for a published post, whose audience is fixed. */
  onChange?: (club: ClubReference | null) => void;
}

/** Shows who will see a post, and offers the reader's clubs from the stored list. */
export function AudiencePicker({ club, onChange }: AudiencePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isPrivate } = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const clubs = (useJoinedClubsQuery().data ?? []).filter(
    item => isClubMember(item) && !item.isArchived,
  );
  const publicAudience = {
    icon: isPrivate ? Lock : Globe,
    label: t(isPrivate ? 'composer.audience.followers' : 'composer.audience.everyone'),
  };
  const audience = club ? { icon: UsersRound, label: club.name } : publicAudience;
  if (!onChange || (!club && clubs.length === 0)) return <Tag {...audience} />;

  return (
    <>
      <Chip
        dropdown
        {...audience}
        aria-label={t('common.labelWithValue', {
          label: t('clubs.posts.audience'),
          value: audience.label,
        })}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <OptionsSheet
        title={t('clubs.posts.audience')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={[
          { ...publicAudience, selected: !club, onPress: () => onChange(null) },
          ...clubs.map(({ id, name }) => ({
            icon: UsersRound,
            label: name,
            description: t('clubs.posts.audienceHint'),
            selected: id === club?.id,
            onPress: () => onChange({ id, name }),
          })),
        ]}
      />
    </>
  );
}
