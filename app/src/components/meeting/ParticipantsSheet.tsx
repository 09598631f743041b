import type { ExistingUserSummary, MeetingParticipant } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useParticipantMutation,
  useRemovedParticipantsQuery,
} from '../../hooks/meeting/useMeetingModeration';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { UserRow } from '../user/UserRow';
import { EndMeetingButton } from './EndMeetingButton';
import { ParticipantRow } from './ParticipantRow';

interface ParticipantsSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  eventId: string;
  participants: MeetingParticipant[];
}

function RemovedParticipantRow({
  eventId,
  user,
}: {
  eventId: string;
  user: ExistingUserSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useParticipantMutation(eventId, user.id);
  return (
    <UserRow
      user={user}
      opensProfile={false}
      trailing={
        <Button
          size="small"
          variant="tonal"
          label={t('meeting.participants.readmit')}
          loading={isPending}
          onPress={() => mutate('readmitParticipant')}
        />
      }
    />
  );
}

function RemovedParticipants({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const query = useRemovedParticipantsQuery(eventId);
  if (query.items.length === 0 && !query.isError) return null;
  return (
    <>
      <SectionHeader title={t('meeting.participants.removedTitle')} />
      {query.items.map(user => (
        <RemovedParticipantRow key={user.id} eventId={eventId} user={user} />
      ))}
      {(query.hasNextPage || query.isError) && (
        <Button
          variant="tonal"
          label={t(query.isError ? 'common.retry' : 'events.showMore')}
          loading={query.isFetching}
          onPress={() => void (query.isError ? query.refetch() : query.fetchNextPage())}
        />
      )}
    </>
  );
}

/** Everyone in the room, in order of arrival, so that no row moves under an admin's finger. */
export function ParticipantsSheet({
  eventId,
  participants,
  ...sheetProps
}: ParticipantsSheetProps): ReactElement {
  const { t } = useTranslation();
  const canModerate = participants.some(({ isSelf, role }) => isSelf && role === 'admin');
  return (
    <Sheet {...sheetProps} title={t('meeting.participants.title')}>
      {canModerate && <EndMeetingButton eventId={eventId} />}
      {participants.map(participant => (
        <ParticipantRow
          key={participant.id}
          eventId={eventId}
          participant={participant}
          canModerate={canModerate}
        />
      ))}
      {canModerate && <RemovedParticipants eventId={eventId} />}
    </Sheet>
  );
}
