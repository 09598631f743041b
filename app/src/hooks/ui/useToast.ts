import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { playHaptic } from '../../services/haptics';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6500;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: ToastAction;
}

type ShowToast = (message: string, action?: ToastAction) => void;

function createToastHandler(kind: ToastContent['kind']): ShowToast {
  return (message, action) => {
    if (kind !== 'info') playHaptic(kind);
    const content: ToastContent = { kind, message, action };
    // show() leaves the previous toast's timer running until the next render; hide() clears it.
    Toast.hide();
    Toast.show({
      type: 'card',
      props: content,
      visibilityTime: action || kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(message);
  };
}

const toast = {
  showSuccess: createToastHandler('success'),
  showError: createToastHandler('error'),
  showInfo: createToastHandler('info'),
};

/** Returns stable functions that show a toast, with an optional action such as Undo. */
export function useToast(): typeof toast {
  return toast;
}
