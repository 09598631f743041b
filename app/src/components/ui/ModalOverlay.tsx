import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastHost } from './ToastHost';

interface ModalOverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onRequestClose: () => void;
  /** True while the content animates out. Toasts then appear on the layer underneath. */
  isClosing?: boolean;
  children: ReactNode;
}

/** The transparent modal layer under sheets and dialogs; it covers the window while mounted. */
export function ModalOverlay({
  label,
  onRequestClose,
  isClosing = false,
  children,
}: ModalOverlayProps): ReactElement {
  // A keyboard left open by the screen underneath would cover the overlay's content.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const toastHost = !isClosing && <ToastHost />;

  // UIKit refuses to present a Modal from a view controller that already presents a modal screen.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
          {children}
          {toastHost}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
      {toastHost}
    </Modal>
  );
}
