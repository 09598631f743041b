import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Button } from './Button';
import type { PressableProps } from './Pressable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
  /** Adds a chevron: the chip opens a sheet instead of toggling. */
  dropdown?: boolean;
}

/** A pill that toggles a filter or opens a choice. */
export function Chip({ selected = false, dropdown, ...props }: ChipProps): ReactElement {
  const variant = selected ? 'primary' : 'secondary';
  if (dropdown)
    return <Button size="small" variant={variant} trailingIcon={ChevronDown} {...props} />;
  return (
    <Button size="small" variant={variant} role="checkbox" aria-checked={selected} {...props} />
  );
}
