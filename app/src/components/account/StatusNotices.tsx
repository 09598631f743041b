import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSanctionsQuery } from '../../hooks/account/useAccountStatus';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

interface NoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Returns the link to the screen that explains a sanction. */
export function useStatusLink(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  return { label: t('account.why'), onPress: () => pushScreen('AccountStatus', undefined) };
}

/** Takes the place of a control that a suspended reader cannot use. */
export function SuspensionNotice({ style }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ShieldAlert}
      title={t('account.suspended.title')}
      message={t('account.suspended.message')}
      action={useStatusLink()}
      style={style}
    />
  );
}

/** Takes the place of a screen that a suspended reader cannot use. */
export function SuspensionState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="private"
      title={t('account.suspended.title')}
      message={`${t('account.suspended.message')} ${t('account.suspended.allowed')}`}
      action={{ ...useStatusLink(), label: t('account.suspended.action') }}
    />
  );
}

/** Shows on the reader's own profile while it is hidden. */
export function HiddenProfileNotice({ style }: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const link = useStatusLink();
  const { items } = useSanctionsQuery();
  if (!items.some(({ targetType, isHidden }) => targetType === 'user' && isHidden)) return null;
  return (
    <Banner
      icon={EyeOff}
      title={t('account.hidden.user')}
      message={t('account.hidden.userMessage')}
      action={link}
      style={style}
    />
  );
}

/** Marks a hidden item for its author. */
export function HiddenNotice({
  targetType,
  style,
}: NoticeProps & { targetType: 'post' | 'comment' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={EyeOff}
      title={t(`account.hidden.${targetType}`)}
      message={t('account.hidden.itemMessage')}
      action={useStatusLink()}
      style={style}
    />
  );
}

/** Marks a hidden club for its members. Only the admin whom its case names can see the reason. */
export function HiddenClubNotice({
  clubId,
  style,
}: NoticeProps & { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const link = useStatusLink();
  const hasSanction = useSanctionsQuery().items.some(
    ({ targetType, targetId }) => targetType === 'club' && targetId === clubId,
  );
  return (
    <Banner
      icon={EyeOff}
      title={t('account.hidden.club')}
      message={t('account.hidden.clubMessage')}
      action={hasSanction ? link : undefined}
      style={style}
    />
  );
}
