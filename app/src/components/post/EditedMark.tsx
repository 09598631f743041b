import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

export function EditedMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="secondary">
      {t('post.edited')}
    </Text>
  );
}
