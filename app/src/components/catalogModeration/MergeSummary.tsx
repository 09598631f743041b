import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export interface MergeRecord {
  id: string;
  name: string;
  /** The rating count of an edition, or else the edition count. */
  size: number;
}

/** `source` is merged into `target`. */
export type MergePair = Record<'source' | 'target', MergeRecord>;

const ROLE_TAGS = {
  target: { tone: 'success', icon: Check },
  source: { tone: 'error', icon: X },
} as const;

interface MergeSummaryProps {
  pair: MergePair;
  formatSize: (size: number) => string;
  /** Omitted where the direction is fixed. */
  onSwap?: () => void;
}

/** Shows which record a merge keeps and which it removes. */
export function MergeSummary({ pair, formatSize, onSwap }: MergeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const renderRecord = (role: keyof MergePair): ReactElement => (
    <Card variant="inset" style={layoutStyles.column}>
      <View style={layoutStyles.row}>
        <Tag {...ROLE_TAGS[role]} label={t(`catalogModeration.merge.${role}`)} />
        <Text variant="small" tone="secondary" style={layoutStyles.trailing}>
          {formatSize(pair[role].size)}
        </Text>
      </View>
      <Text variant="bodyStrong">{pair[role].name}</Text>
    </Card>
  );
  return (
    <View aria-live="polite" style={layoutStyles.card}>
      {renderRecord('target')}
      {onSwap && (
        <Button
          variant="secondary"
          size="small"
          icon={ArrowUpDown}
          label={t('catalogModeration.merge.swap')}
          onPress={onSwap}
        />
      )}
      {renderRecord('source')}
    </View>
  );
}
