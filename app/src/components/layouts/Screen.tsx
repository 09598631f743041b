import { useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/ui/createStyles';
import { ErrorStateCountContext } from '../network/ErrorStateCountContext';

// Lists, forms and the tab bar add the bottom inset themselves, so content scrolls under it.
const DEFAULT_EDGES: readonly Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  edges?: readonly Edge[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's root: the theme's background and safe-area padding on `edges`. */
export function Screen({ edges = DEFAULT_EDGES, style, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const errorStateCounter = useState(0);
  return (
    <SafeAreaView edges={edges} style={[styles.screen, style]}>
      <ErrorStateCountContext value={errorStateCounter}>{children}</ErrorStateCountContext>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
