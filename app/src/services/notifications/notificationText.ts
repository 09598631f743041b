import { NOTIFICATION_TYPES, type Notification } from '@derkenar/contract';
import type { TFunction } from 'i18next';

/** Returns "Ada", "Ada ve Can" or "Ada, Can ve 3 kişi daha". */
function formatActors({ actors, actorCount }: Notification, t: TFunction): string {
  // Names are not interpolated: i18next would substitute a later placeholder inside an earlier name.
  const [first = '', second] = actors.map(actor => actor.displayName);
  if (second === undefined) return first;
  return actorCount > 2
    ? `${first}, ${second} ${t('notifications.actors.others', { count: actorCount - 2 })}`
    : `${first} ${t('notifications.actors.conjunction')} ${second}`;
}

interface NotificationText {
  /** The actors, or the club or the app when the notice is its own. */
  subject: string;
  /** Completes the sentence that `subject` starts. */
  action: string;
  detail: string | null;
}

export function formatNotification(notification: Notification, t: TFunction): NotificationText {
  const { type, book, club, event, excerpt, targetType } = notification;
  const actionKey = type === 'mention' && notification.messageId ? 'messageMention' : type;
  const clubName = club?.name ?? '';
  const target = t(`notifications.targets.${targetType ?? 'unknown'}`);
  const detail = [book?.title, excerpt?.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
  return {
    subject: NOTIFICATION_TYPES.some(readerType => readerType === type)
      ? formatActors(notification, t) || clubName
      : t('common.appName'),
    action: t(`notifications.actions.${actionKey}`, { clubName, target }),
    detail: event?.title ?? (detail || null),
  };
}
