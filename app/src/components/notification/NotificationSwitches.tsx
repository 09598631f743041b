import { type NotificationSettings } from '@derkenar/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateNotificationSettingsMutation } from '../../hooks/notifications/useNotificationSettings';
import { ListGroup } from '../ui/ListGroup';
import { Switch } from '../ui/Switch';
import { NOTIFICATION_ICONS } from './notificationIcons';

/** The types of each switch. The first one gives it its label and icon. */
const SECTIONS = [
  { name: 'posts', switches: [['like'], ['comment'], ['reply'], ['mention']] },
  { name: 'follows', switches: [['follow'], ['follow_request'], ['follow_approved']] },
  {
    name: 'clubs',
    switches: [
      ['club_announcement', 'club_book', 'club_poll'],
      ['club_request', 'club_approved', 'club_admin'],
    ],
  },
  {
    name: 'events',
    switches: [
      ['event_created', 'meeting_started'],
      ['event_reminder'],
      ['event_moved', 'event_cancelled'],
    ],
  },
] as const;

/** A switch for each group of notification types, and one for the email summary. */
export function NotificationSwitches({
  disabledTypes,
  isEmailSummaryEnabled,
}: NotificationSettings): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateNotificationSettingsMutation();

  function setTypesEnabled(types: Readonly<typeof disabledTypes>, isEnabled: boolean): void {
    const otherTypes = disabledTypes.filter(type => !types.includes(type));
    updateSettings({ disabledTypes: isEnabled ? otherTypes : [...otherTypes, ...types] });
  }

  return (
    <>
      {SECTIONS.map(({ name, switches }) => (
        <ListGroup key={name} title={t(`notifications.sections.${name}`)}>
          {switches.map(types => (
            <Switch
              key={types[0]}
              icon={NOTIFICATION_ICONS[types[0]]}
              label={t(`notifications.types.${types[0]}`)}
              checked={types.every(type => !disabledTypes.includes(type))}
              onChange={isEnabled => setTypesEnabled(types, isEnabled)}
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
