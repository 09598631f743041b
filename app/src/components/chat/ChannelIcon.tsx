import type { Channel } from '@derkenar/contract';
import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { Icon } from '../ui/Icon';

export function ChannelIcon({
  isArchived,
  isAnnouncement,
}: Pick<Channel, 'isArchived' | 'isAnnouncement'>): ReactElement {
  const activeIcon = isAnnouncement ? Megaphone : Hash;
  return <Icon icon={isArchived ? Archive : activeIcon} size={18} tone="secondary" />;
}
