import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { requestSignInCode, type CodeRequest } from '../../services/session/signIn';
import { useErrorToast } from '../network/useErrorToast';
import { useToast } from '../ui/useToast';

interface CodeResend {
  /** Counts down to 0, when the server accepts another request. */
  remainingSeconds: number;
  isResending: boolean;
  resendCode: () => void;
}

export function useCodeResend(
  { email, challenge, resendAtMs }: CodeRequest,
  onResent: (request: CodeRequest) => void,
): CodeResend {
  const { t } = useTranslation();
  const { apiClient } = useSession();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  // Read from the clock: timers stop while the reader is in their mail app.
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (nowMs >= resendAtMs) return;
    const timer = setInterval(() => setNowMs(Date.now()), Math.min(1000, resendAtMs - nowMs));
    return () => clearInterval(timer);
  }, [nowMs, resendAtMs]);

  const { mutate, isPending } = useMutation({
    mutationFn: () => requestSignInCode(apiClient, email, challenge),
    onSuccess: request => {
      setNowMs(Date.now());
      showSuccess(t('auth.code.resent'));
      onResent(request);
    },
    onError: showError,
  });

  return {
    remainingSeconds: Math.max(0, Math.ceil((resendAtMs - nowMs) / 1000)),
    isResending: isPending,
    resendCode: () => mutate(),
  };
}
