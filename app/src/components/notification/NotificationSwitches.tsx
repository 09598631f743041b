import {
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationType,
} from '@derkenar/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateNotificationSettingsMutation } from '../../hooks/notifications/useNotificationSettings';
import { ListGroup } from '../ui/ListGroup';
import { Switch } from '../ui/Switch';
import { NOTIFICATION_ICONS } from './notificationIcons';

const SECTIONS = ['posts', 'follows', 'clubs', 'events'] as const;

const SECTIONS_BY_TYPE: Record<NotificationType, (typeof SECTIONS)[number]> = {
  like: 'posts',
  comment: 'posts',
  reply: 'posts',
  mention: 'posts',
  follow: 'follows',
  follow_request: 'follows',
  follow_approved: 'follows',
  club_request: 'clubs',
  club_approved: 'clubs',
  club_admin: 'clubs',
  club_announcement: 'clubs',
  club_book: 'clubs',
  event_created: 'events',
  meeting_started: 'events',
  event_reminder: 'events',
  event_moved: 'events',
  event_cancelled: 'events',
};

/** A switch for each notification type, and one for the email summary. */
export function NotificationSwitches({
  disabledTypes,
  isEmailSummaryEnabled,
}: NotificationSettings): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateNotificationSettingsMutation();

  function setTypeEnabled(type: NotificationType, isEnabled: boolean): void {
    const otherTypes = disabledTypes.filter(disabledType => disabledType !== type);
    updateSettings({ disabledTypes: isEnabled ? otherTypes : [...otherTypes, type] });
  }

  return (
    <>
      {SECTIONS.map(section => (
        <ListGroup key={section} title={t(`notifications.sections.${section}`)}>
          {NOTIFICATION_TYPES.filter(type => SECTIONS_BY_TYPE[type] === section).map(type => (
            <Switch
              key={type}
              icon={NOTIFICATION_ICONS[type]}
              label={t(`notifications.types.${type}`)}
              checked={!disabledTypes.includes(type)}
              onChange={isEnabled => setTypeEnabled(type, isEnabled)}
            />
          ))}
        </ListGroup>
      ))}
      <ListGroup
        title={t('notifications.sections.email')}
        footnote={t('notifications.emailSummary.footnote')}
      >
        <Switch
          icon={Mail}
          label={t('notifications.emailSummary.label')}
          checked={isEmailSummaryEnabled}
          onChange={isEnabled => updateSettings({ isEmailSummaryEnabled: isEnabled })}
        />
      </ListGroup>
    </>
  );
}
