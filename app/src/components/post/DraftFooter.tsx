import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import {
  useDraftActions,
  useDraftProgress,
  useHasProhibitedTerm,
} from '../../hooks/outbox/useDraftActions';
import type { DraftState } from '../../hooks/outbox/useDrafts';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { FieldError } from '../ui/FieldError';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TextAction } from '../ui/TextAction';

interface DraftFooterProps {
  draft: DraftState;
  hasPhotos?: boolean;
  onEdit: () => void;
}

/** The status of a queued or refused post or comment, with retry, edit and delete. */
export function DraftFooter({
  draft: { entryId, errorMessage },
  hasPhotos,
  onEdit,
}: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { cancelDraft, retryDraft } = useDraftActions();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const progress = useDraftProgress(entryId);
  const canRetry = !useHasProhibitedTerm(entryId);

  function getStatusText(): string {
    if (isOffline) return t('post.draft.offline');
    if (progress === null) return t('post.draft.queued');
    if (!hasPhotos) return t('post.draft.sending');
    return t('post.draft.uploading', { percent: formatPercent(progress) });
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('post.draft.deleteTitle'),
      message: t('post.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) cancelDraft(entryId);
  }

  return (
    <>
      {errorMessage !== null && (
        <View style={styles.notice}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {hasPhotos && progress !== null && (
        <ProgressBar fraction={progress} label={t('post.draft.progress')} style={styles.notice} />
      )}
      <View style={styles.row}>
        <View style={styles.status}>
          {errorMessage === null ? (
            <Text variant="caption" tone="secondary">
              {getStatusText()}
            </Text>
          ) : (
            canRetry && <TextAction label={t('common.retry')} onPress={() => retryDraft(entryId)} />
          )}
        </View>
        <TextAction label={t('common.edit')} onPress={onEdit} />
        <TextAction
          label={t('common.delete')}
          tone="error"
          onPress={() => void confirmCancellation()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginRight: -12 },
  status: { flex: 1, minWidth: 96, alignItems: 'flex-start', justifyContent: 'center' },
});
