import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';
import { OptionsSheet } from '../ui/OptionsSheet';

interface ChoiceRowProps<Value> {
  label: string;
  icon: LucideIcon;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A settings row that shows its current value and opens a sheet of the others. */
export function ChoiceRow<Value>({
  label,
  icon,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        value={getOptionLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        title={label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options.map(option => ({
          label: getOptionLabel(option),
          selected: option === value,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
