import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../network/useErrorToast';
import { useToast } from '../ui/useToast';

/** Returns a function that copies a message's text and tells the reader. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  return text => {
    setStringAsync(text).then(
      isCopied =>
        isCopied
          ? showSuccess(t('chat.menu.copied'))
          : showError(new Error('Clipboard write failed')),
      showError,
    );
  };
}
