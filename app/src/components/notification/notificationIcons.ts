import type { NotificationType } from '@derkenar/contract';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserLock from 'lucide-react-native/icons/user-lock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import Video from 'lucide-react-native/icons/video';
import Vote from 'lucide-react-native/icons/vote';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIcon> = {
  like: Heart,
  comment: MessageCircle,
  reply: Reply,
  mention: AtSign,
  follow: UserRoundPlus,
  follow_request: UserLock,
  follow_approved: UserRoundCheck,
  club_request: DoorOpen,
  club_approved: UsersRound,
  club_admin: ShieldCheck,
  club_announcement: Megaphone,
  club_book: BookOpen,
  club_poll: Vote,
  event_created: CalendarPlus,
  meeting_started: Video,
  event_reminder: AlarmClock,
  event_moved: CalendarClock,
  event_cancelled: CalendarX,
  report_actioned: ShieldCheck,
  report_dismissed: ShieldCheck,
  content_hidden: ShieldAlert,
  account_suspended: ShieldAlert,
  sanction_lifted: ShieldCheck,
  appeal_rejected: ShieldAlert,
  moderation_alert: ShieldAlert,
  suggestion_approved: BookOpen,
  suggestion_rejected: BookOpen,
};
