import type { ReactElement } from 'react';
import { useServerClock } from '../../hooks/events/useServerClock';
import { useClubPollsQuery } from '../../hooks/poll/usePollQueries';
import { addDays, toCalendarDate } from '../../utils/dates';
import { Card } from '../ui/Card';
import { PollView } from './PollView';

const MAX_POLL_COUNT = 2;
const RESULT_DAY_COUNT = 3;

/** The newest open polls for Club home, and then those that closed in the last few days. */
export function RecentPolls({ clubId }: { clubId: string }): ReactElement[] {
  const { items: polls } = useClubPollsQuery(clubId);
  const earliestDate = useServerClock(nowMs => toCalendarDate(addDays(nowMs, -RESULT_DAY_COUNT)));
  return [
    ...polls.filter(poll => !poll.isClosed),
    ...polls.filter(poll => poll.isClosed && (poll.closesAt ?? '') >= earliestDate),
  ]
    .slice(0, MAX_POLL_COUNT)
    .map(poll => (
      <Card key={poll.id}>
        <PollView poll={poll} />
      </Card>
    ));
}
