import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useTheme } from '../../context/ThemeContext';
import type { ToastContent } from '../../hooks/ui/useToast';
import { ToastCard } from './ToastCard';

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where its action would stay focusable.
  card: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastCard {...props} onHide={hide} /> : null,
};

/** Shows useToast's toasts above the tab bar; mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const { sizes, spacing } = useTheme();
  const bottomOffset = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xl;
  const toast = (
    <Toast type="card" config={toastConfig} position="bottom" bottomOffset={bottomOffset} />
  );
  if (Platform.OS !== 'ios') return toast;
  // iOS presents modal screens above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}
