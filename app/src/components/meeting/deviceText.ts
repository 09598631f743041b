import type { TFunction } from 'i18next';
import type { MediaDevice } from '../../services/platform/mediaPermissions';

/** Names the devices that have `failure`. Returns undefined when there is none. */
export function formatDeviceFailure(
  failure: 'denied' | 'unavailable',
  [firstDevice, secondDevice]: MediaDevice[],
  t: TFunction,
): string | undefined {
  return firstDevice && t(`meeting.${failure}.${secondDevice ? 'both' : firstDevice}`);
}
