import { defineFanoutJob } from '../../core/fanouts';
import { clubBookFanout } from '../../domains/clubs/currentBook';
import { eventFanout } from '../../domains/events/notifications';
import { announcementFanout } from '../../domains/messages/notifications';
import { pollFanout } from '../../domains/polls/notifications';

export const pendingFanoutsJob = defineFanoutJob([
  announcementFanout,
  clubBookFanout,
  eventFanout,
  pollFanout,
]);
