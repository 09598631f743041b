import type { ServerContext } from '../../core/context';
import type { Job } from '../../core/jobs';
import { eventMailJob } from './mail';
import { enqueueEventNotice } from './notifications';
import { claimDueReminder } from './queries';

/** Sends one due reminder. Resolves to false when none is left. */
function sendNextReminder(context: ServerContext): Promise<boolean> {
  return context.database.runTransaction(async transaction => {
    const event = await claimDueReminder(transaction);
    if (event?.isUpcoming)
      enqueueEventNotice(context, transaction, event, { type: 'event_reminder' });
    return event !== undefined;
  });
}

export const eventJobs: Job<never>[] = [
  eventMailJob,
  {
    name: 'send_event_reminders',
    schedule: '* * * * *',
    async run(context) {
      while (await sendNextReminder(context));
    },
  },
];
