import { useEffect, useRef, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { useTheme } from '../../context/ThemeContext';
import type { ToastContent } from '../../hooks/ui/useToast';
import { ToastCard } from './ToastCard';

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where its action would stay focusable.
  card: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastCard {...props} onHide={hide} /> : null,
};

/**
 * Shows useToast's toasts above the tab bar or the keyboard. The root and each modal layer mount
 * one, and the last one mounted shows the toast.
 */
export function ToastHost(): ReactElement {
  const { sizes, spacing } = useTheme();
  const tabBarHeight = useSafeAreaInsets().bottom + sizes.tabBar;
  // The library avoids only the iOS keyboard, and an edge-to-edge window does not resize.
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const visibleToastRef = useRef<ToastShowParams>(null);

  // A toast outlives its modal layer: it moves to the host underneath.
  useEffect(
    () => () => {
      if (visibleToastRef.current) Toast.show(visibleToastRef.current);
    },
    [],
  );

  return (
    <Toast
      type="card"
      config={toastConfig}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(tabBarHeight, keyboardHeight) + spacing.xl}
      onShow={toast => (visibleToastRef.current = toast)}
      onHide={() => (visibleToastRef.current = null)}
    />
  );
}
