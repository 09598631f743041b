import type { Club } from '@derkenar/contract';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubLoader } from '../../components/club/ClubLoader';
import { CurrentBook } from '../../components/club/CurrentBook';
import { QueryScreenLayout } from '../../components/layouts/QueryScreenLayout';
import { ClubSchedule } from '../../components/reading/ClubSchedule';
import { GroupProgress } from '../../components/reading/GroupProgress';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useClubReadingQuery, useCurrentBookMutation } from '../../hooks/reading/useClubReading';
import { useWorkProgress } from '../../hooks/reading/useWorkProgress';
import type { RootStackScreenProps } from '../../navigation/types';
import { isClubAdmin } from '../../services/cache/clubCache';
import { convertSections } from '../../services/reading/convertSections';

type ClubReadingProps = RootStackScreenProps<'ClubReading'>;

function ClubReadingPlan({ club, navigation }: ClubReadingProps & { club: Club }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id: clubId, currentBook: book } = club;
  const query = useClubReadingQuery(clubId);
  const bookMutation = useCurrentBookMutation();
  const ownEdition = useWorkProgress(book?.workId)?.book;
  const reading = query.data;
  const canManage = isClubAdmin(club) && !club.isArchived;

  function editSchedule(): void {
    if (!reading || !book) return;
    const { sections, channelId } = reading;
    navigation.push('ScheduleForm', { clubId, sections, channelId, pageCount: book.pageCount });
  }

  async function confirmFinishing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reading.club.finishTitle'),
      message: t('reading.club.finishMessage'),
      confirmLabel: t('reading.finish.action'),
    });
    if (!isConfirmed) return;
    bookMutation.mutate(
      { clubId, book: null },
      { onSuccess: () => navigation.replace('PastClubBooks', { clubId }) },
    );
  }

  return (
    <QueryScreenLayout
      title={t('reading.club.title')}
      query={{ ...query, isError: query.isError && !reading }}
    >
      <Card>
        <CurrentBook club={club} ownEdition={ownEdition} />
      </Card>
      {reading && book && (
        <>
          <ClubSchedule
            sections={convertSections(
              reading.sections,
              book.pageCount,
              (ownEdition ?? book).pageCount,
            )}
            onEdit={canManage ? editSchedule : undefined}
          />
          <GroupProgress clubId={clubId} book={book} reading={reading} />
          {canManage && (
            <Button
              variant="secondary"
              icon={BookCheck}
              label={t('reading.club.finish')}
              loading={bookMutation.isPending}
              onPress={() => void confirmFinishing()}
            />
          )}
        </>
      )}
    </QueryScreenLayout>
  );
}

export function ClubReadingScreen(props: ClubReadingProps): ReactElement {
  return (
    <ClubLoader clubId={props.route.params.clubId}>
      {club => <ClubReadingPlan {...props} club={club} />}
    </ClubLoader>
  );
}
