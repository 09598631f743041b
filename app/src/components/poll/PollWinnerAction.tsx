import type { BookSummary, Poll } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import { useFormatPollOption, type PollOption } from '../../hooks/poll/useFormatPollOption';
import { useClubReadingQuery, useCurrentBookMutation } from '../../hooks/reading/useClubReading';
import { getServerTime } from '../../services/events/serverClock';
import { toCalendarDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';
import { PollEventAction } from './PollEventAction';

interface PollWinnerActionProps {
  poll: Poll;
  option: PollOption;
  /** Names the option in the label, since each of the tied options has its own button. */
  isTied: boolean;
}

/** Lets an admin turn a winning book into the current book, or a winning date into an event. */
export function PollWinnerAction({
  poll: { id: pollId, clubId },
  option,
  isTied,
}: PollWinnerActionProps): ReactElement | null {
  const { t } = useTranslation();
  const formatOption = useFormatPollOption();
  const { data: club } = useClubQuery(clubId);
  const { data: reading } = useClubReadingQuery(clubId);
  const confirm = useConfirm();
  const mutation = useCurrentBookMutation();
  const { book, startsAt } = option;
  const name = isTied ? formatOption(option) : null;

  /** Replacing the current book ends its schedule for good, so it asks while a section is ahead. */
  async function startBook(nextBook: BookSummary): Promise<void> {
    const today = toCalendarDate(new Date(getServerTime()));
    const hasFutureSection = reading?.sections.some(({ dueOn }) => dueOn > today) ?? true;
    if (club?.currentBook && hasFutureSection) {
      const isConfirmed = await confirm({
        title: t('poll.replaceBook.title'),
        message: t('poll.replaceBook.message', { title: club.currentBook.title }),
        confirmLabel: t('poll.replaceBook.action'),
        destructive: true,
      });
      if (!isConfirmed) return;
    }
    mutation.mutate({ clubId, book: nextBook });
  }

  if (!club || club.isArchived) return null;
  if (startsAt)
    return <PollEventAction pollId={pollId} option={option} startsAt={startsAt} name={name} />;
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
      onPress={() => void startBook(book)}
    />
  );
}
