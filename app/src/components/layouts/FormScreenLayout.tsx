import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldErrorViewsContext } from '../../context/FieldErrorViewsContext';
import { useTheme } from '../../context/ThemeContext';
import { useErrorScroll } from '../../hooks/forms/useErrorScroll';
import { createStyles } from '../../hooks/ui/createStyles';
import { Screen } from './Screen';

/** Space kept below the focused input, for its error message. */
const FOCUSED_INPUT_MARGIN = 56;

interface FormScreenLayoutProps {
  /** Usually a ScreenHeader. */
  header?: ReactNode;
  /** A submit button or toolbar that stays above the keyboard. */
  footer?: ReactNode;
  /** From useSchemaForm. Each increase scrolls to the first field with an error. */
  failedSubmitCount?: number;
  children: ReactNode;
}

/** A scrolling screen with padded, spaced children that keeps the focused input above the keyboard. */
export function FormScreenLayout({
  header,
  footer,
  failedSubmitCount = 0,
  children,
}: FormScreenLayoutProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, errorViews } = useErrorScroll(failedSubmitCount);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !footer && { paddingBottom: bottomInset + spacing.lg }]}
        >
          <FieldErrorViewsContext value={errorViews}>{children}</FieldErrorViewsContext>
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
