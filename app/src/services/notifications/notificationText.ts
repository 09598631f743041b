import type { Notification } from '@derkenar/contract';
import type { TFunction } from 'i18next';

/** Returns a sentence's subject: "Ada", "Ada ve Can" or "Ada, Can ve 3 kişi daha". */
export function formatActors({ actors, actorCount }: Notification, t: TFunction): string {
  // Names are not interpolated: i18next would substitute a later placeholder inside an earlier name.
  const [first = '', second] = actors.map(actor => actor.displayName);
  if (second === undefined) return first;
  return actorCount > 2
    ? `${first}, ${second} ${t('notifications.actors.others', { count: actorCount - 2 })}`
    : `${first} ${t('notifications.actors.conjunction')} ${second}`;
}
