import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Returns a function that copies `text`, then shows `successMessage` or an error. */
export function useCopyText(successMessage: string): (text: string) => void {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  return text =>
    void setStringAsync(text)
      .catch(() => false)
      .then(isCopied =>
        isCopied ? showSuccess(successMessage) : showError(t('common.copyFailed')),
      );
}
