import { MAX_MEETING_PARTICIPANTS } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatErrorMessage } from '../../services/api/errorMessage';
import { isNotFoundError } from '../../services/api/errors';
import type { MeetingEnding } from '../../services/meeting/types';
import type { SpotIllustrationName } from '../illustrations/SpotIllustration';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const ENDINGS: Record<
  MeetingEnding['reason'],
  { illustration: SpotIllustrationName; canRejoin: boolean }
> = {
  full: { illustration: 'people', canRejoin: true },
  removed: { illustration: 'private', canRejoin: false },
  cancelled: { illustration: 'clubs', canRejoin: false },
  closed: { illustration: 'clubs', canRejoin: false },
  access_lost: { illustration: 'private', canRejoin: false },
  suspended: { illustration: 'private', canRejoin: false },
  joined_elsewhere: { illustration: 'people', canRejoin: true },
  invalid_token: { illustration: 'error', canRejoin: true },
  unsupported: { illustration: 'error', canRejoin: false },
  page_failed: { illustration: 'offline', canRejoin: true },
  token_failed: { illustration: 'private', canRejoin: true },
};

interface MeetingEndNoticeProps {
  ending: MeetingEnding;
  onRejoin: () => void;
  onClose: () => void;
}

/** Says why the member is not in the meeting, and offers to join again where that can succeed. */
export function MeetingEndNotice({
  ending,
  onRejoin,
  onClose,
}: MeetingEndNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { illustration, canRejoin } = ENDINGS[ending.reason];
  const text =
    ending.reason === 'token_failed'
      ? {
          title: t('meeting.refusedTitle'),
          message: isNotFoundError(ending.error)
            ? t('meeting.endings.access_lost.message')
            : formatErrorMessage(ending.error),
        }
      : {
          title: t(`meeting.endings.${ending.reason}.title`),
          message: t(`meeting.endings.${ending.reason}.message`, {
            limit: MAX_MEETING_PARTICIPANTS,
          }),
        };
  return (
    <FormScreenLayout
      footer={
        <>
          {canRejoin && <Button size="large" label={t('meeting.rejoin')} onPress={onRejoin} />}
          <Button
            size="large"
            variant={canRejoin ? 'tonal' : 'primary'}
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </>
      }
    >
      <View role="alert" aria-live="assertive" style={styles.content}>
        <EmptyState illustration={illustration} {...text} />
      </View>
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
