import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpoilerControl } from '../../hooks/spoiler/useSpoilerControl';
import { IconButton } from '../ui/IconButton';

/** Turns the mark of a comment or a message on and off. */
export function SpoilerToggle({ control }: { control: SpoilerControl }): ReactElement {
  const { t } = useTranslation();
  const isMarked = control.mark !== null;
  return (
    <IconButton
      icon={EyeOff}
      role="switch"
      aria-checked={isMarked}
      variant={isMarked ? 'outlined' : 'plain'}
      tone={isMarked ? 'link' : 'secondary'}
      label={t('spoiler.toggle')}
      onPress={control.toggleMark}
    />
  );
}
