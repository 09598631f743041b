import type { Poll } from '@derkenar/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { useServerClock } from '../../hooks/events/useServerClock';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import type { PollOption } from '../../hooks/poll/useFormatPollOption';
import { usePollEventMutation } from '../../hooks/poll/usePollMutations';
import { useToast } from '../../hooks/ui/useToast';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

interface PollEventActionProps {
  pollId: string;
  option: PollOption;
  startsAt: string;
  /** The option's name, in a tie. */
  name: string | null;
}

/** Creates the event of a winning date with one press, and afterwards opens it. */
export function PollEventAction({
  pollId,
  option: { id: optionId, eventId },
  startsAt,
  name,
}: PollEventActionProps): ReactElement | null {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const pushScreen = usePushScreen();
  const isNavigationLocked = use(NavigationLockContext);
  const hasPassed = useServerClock(nowMs => Date.parse(startsAt) < nowMs);
  const mutation = usePollEventMutation();

  function showCreatedEvent({ clubId, options }: Poll): void {
    const createdId = options.find(({ id }) => id === optionId)?.eventId;
    if (!createdId || isNavigationLocked) return showSuccess(t('poll.event.created'));
    pushScreen('Event', { eventId: createdId });
    showSuccess(t('poll.event.created'), {
      label: t('common.edit'),
      onPress: () => pushScreen('EventForm', { clubId, eventId: createdId }),
    });
  }

  if (eventId) {
    return isNavigationLocked ? (
      <Tag tone="success" icon={CalendarCheck} label={joinDetails(t('poll.event.exists'), name)} />
    ) : (
      <Button
        variant="secondary"
        icon={CalendarCheck}
        label={joinDetails(t('poll.event.open'), name)}
        onPress={() => pushScreen('Event', { eventId })}
      />
    );
  }
  if (hasPassed) return null;
  return (
    <Button
      icon={CalendarPlus}
      label={joinDetails(t('poll.event.create'), name)}
      loading={mutation.isPending}
      onPress={() => mutation.mutate({ pollId, optionId }, { onSuccess: showCreatedEvent })}
    />
  );
}
