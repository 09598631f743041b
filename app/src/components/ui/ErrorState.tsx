import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  /** Shows the offline picture and no button: a paused query resumes when the device reconnects. */
  offline?: boolean;
  /** Replaces the generic explanation, for example with the server's message. */
  message?: string;
}

/** The state of a screen whose data could not be loaded. */
export function ErrorState({ onRetry, offline, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const kind = offline ? 'offline' : 'error';
  return (
    <EmptyState
      illustration={kind}
      title={t(`common.${kind}.title`)}
      message={message ?? t(`common.${kind}.message`)}
      action={
        offline ? undefined : { label: t('common.retry'), icon: RotateCw, onPress: () => onRetry() }
      }
    />
  );
}
