import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { ErrorStateCountContext } from '../network/ErrorStateCountContext';

// Lists, forms and the tab bar add the bottom inset themselves, so content scrolls under it.
const DEFAULT_EDGES: readonly Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  edges?: readonly Edge[];
  children: ReactNode;
}

/** A screen's root: the background, safe-area padding on `edges`, and a centred column on a tablet. */
export function Screen({ edges = DEFAULT_EDGES, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const errorStateCounter = useState(0);
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      <View style={[styles.content, isWide && styles.column]}>
        <ErrorStateCountContext value={errorStateCounter}>{children}</ErrorStateCountContext>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: sizes.column,
    maxWidth: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
