import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/ui/createStyles';
import { Screen } from '../layouts/Screen';
import { ConversationHeader } from './ConversationHeader';

// The header's surface extends under the status bar.
const SCREEN_EDGES = ['left', 'right'] as const;

/** Adds the header, safe area and keyboard avoidance, unless an embedding sheet provides them. */
export function ConversationFrame({
  isEmbedded,
  children,
}: {
  isEmbedded: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (isEmbedded) return <View style={styles.embedded}>{children}</View>;
  return (
    <Screen edges={SCREEN_EDGES}>
      {/* The keyboard covers the bottom inset that the footer adds. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <ConversationHeader />
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  embedded: { flex: 1, backgroundColor: colors.background },
}));
