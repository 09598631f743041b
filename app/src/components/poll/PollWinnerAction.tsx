import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useFormatPollOption, type PollOption } from '../../hooks/poll/useFormatPollOption';
import { useCurrentBookMutation } from '../../hooks/reading/useClubReading';
import { joinDetails } from '../book/joinDetails';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

interface PollWinnerActionProps {
  clubId: string;
  option: PollOption;
  /** Names the option in the label, since each of the tied options has its own button. */
  isTied: boolean;
}

/** Lets an admin turn a winning book into the current book, or a winning date into an event. */
export function PollWinnerAction({
  clubId,
  option,
  isTied,
}: PollWinnerActionProps): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const isNavigationLocked = use(NavigationLockContext);
  const formatOption = useFormatPollOption();
  const { data: club } = useClubQuery(clubId);
  const mutation = useCurrentBookMutation();
  const { book, startsAt } = option;
  const name = isTied ? formatOption(option) : null;

  if (!club || club.isArchived) return null;
  if (startsAt) {
    if (isNavigationLocked) return null;
    return (
      <Button
        icon={CalendarPlus}
        label={joinDetails(t('poll.createEvent'), name)}
        onPress={() =>
          pushScreen('EventForm', {
            clubId,
            proposal: { title: t('poll.eventTitle'), startsAt, book: book ?? club.currentBook },
          })
        }
      />
    );
  }
  if (!book) return null;
  if (book.id === club.currentBookId) {
    return (
      <Tag tone="success" icon={BookOpen} label={joinDetails(t('poll.isCurrentBook'), name)} />
    );
  }
  return (
    <Button
      icon={BookOpen}
      label={joinDetails(t('poll.startBook'), name)}
      loading={mutation.isPending}
      onPress={() => mutation.mutate({ clubId, book })}
    />
  );
}
