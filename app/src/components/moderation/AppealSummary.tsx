import type { Sanction } from '@derkenar/contract';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../ui/Divider';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const STATUS_TONES = { pending: 'warning', accepted: 'success', rejected: 'neutral' } as const;

export function AppealSummary({
  appeal,
}: {
  appeal: NonNullable<Sanction['appeal']>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Tag
        icon={Scale}
        tone={STATUS_TONES[appeal.status]}
        label={t(`account.appeal.statuses.${appeal.status}`)}
      />
      <Text variant="quote">{appeal.text}</Text>
    </>
  );
}
