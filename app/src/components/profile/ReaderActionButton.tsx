import type { ExistingUserSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

interface ReaderActionButtonProps {
  user: ExistingUserSummary;
  label: string;
  variant?: 'primary' | 'secondary';
  onPress: () => void;
}

/** A small button whose accessible name says which reader it acts on. */
export function ReaderActionButton({
  user,
  label,
  variant = 'secondary',
  onPress,
}: ReaderActionButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant={variant}
      label={label}
      aria-label={t('common.labelWithValue', { label, value: user.displayName })}
      onPress={onPress}
    />
  );
}
