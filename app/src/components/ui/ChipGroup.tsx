import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';

interface ChipGroupProps<Value> {
  label: string;
  /** One row that scrolls sideways, without the visible label. */
  scrollable?: boolean;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (option: Value) => string;
  onChange: (option: NoInfer<Value>) => void;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
  label,
  scrollable,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={String(option)}
          role="radio"
          label={getOptionLabel(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  return scrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  ) : (
    <FieldFrame label={label}>{group}</FieldFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingHorizontal: 16 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
});
