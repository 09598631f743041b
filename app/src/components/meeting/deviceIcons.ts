import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { MediaDevice } from '../../services/platform/mediaPermissions';

const DEVICE_ICONS = { microphone: { on: Mic, off: MicOff }, camera: { on: Video, off: VideoOff } };

export function getDeviceIcon(device: MediaDevice, isOn: boolean): LucideIcon {
  return DEVICE_ICONS[device][isOn ? 'on' : 'off'];
}
