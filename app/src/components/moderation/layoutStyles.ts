import { StyleSheet } from 'react-native';

/** Rows and columns that the moderation and account status cards share. */
export const layoutStyles = StyleSheet.create({
  card: { gap: 10 },
  column: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  trailing: { marginLeft: 'auto' },
  inset: { paddingHorizontal: 16 },
});
