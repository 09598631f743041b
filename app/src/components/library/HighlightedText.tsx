import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { splitMatches } from './splitMatches';

/** Marks the words of `text` that match `query`. It inherits the style of its parent Text. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {splitMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.highlightSurface, borderRadius: 3 },
}));
