import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { use, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutage } from '../../hooks/network/useOutage';
import { ErrorStateCountContext } from '../network/ErrorStateCountContext';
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
  const kind = useOutage() ?? (offline ? 'offline' : 'error');
  const textKey = kind === 'unreachable' ? 'network.unreachable' : (`common.${kind}` as const);
  const [, setErrorStateCount] = use(ErrorStateCountContext);

  useLayoutEffect(() => {
    setErrorStateCount(count => count + 1);
    return () => setErrorStateCount(count => count - 1);
  }, [setErrorStateCount]);

  return (
    <EmptyState
      illustration={kind === 'offline' ? kind : 'error'}
      title={t(`${textKey}.title`)}
      message={message ?? t(`${textKey}.message`)}
      action={
        offline && kind === 'offline'
          ? undefined
          : { label: t('common.retry'), icon: RotateCw, onPress: () => onRetry() }
      }
    />
  );
}
