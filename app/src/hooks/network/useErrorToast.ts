import { useCallback } from 'react';
import { formatErrorMessage } from '../../services/api/errorMessage';
import { useToast } from '../ui/useToast';

/** Returns a stable function that shows any thrown value to the reader. */
export function useErrorToast(): (error: unknown) => void {
  const { showError } = useToast();
  return useCallback(error => showError(formatErrorMessage(error)), [showError]);
}
