import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { Screen } from './Screen';

/** Space kept below the focused input, for its error message. */
const FOCUSED_INPUT_MARGIN = 56;

interface FormScreenLayoutProps {
  /** Usually a ScreenHeader. */
  header?: ReactNode;
  /** A submit button or toolbar that stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen with padded, spaced children that keeps the focused input above the keyboard. */
export function FormScreenLayout({
  header,
  footer,
  children,
}: FormScreenLayoutProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, !footer && { paddingBottom: bottomInset + spacing.lg }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
