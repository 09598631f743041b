import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export type SkeletonShape = 'post' | 'book' | 'person';

interface SkeletonListProps {
  shape: SkeletonShape;
  rowCount?: number;
}

/** Placeholder cards in the shape of a list's rows, announced as loading. */
export function SkeletonList({ shape, rowCount = 4 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.stack}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.row}>
            {shape === 'book' ? (
              <Skeleton width={58} height={87} />
            ) : (
              <Skeleton width={40} height={40} radius={20} />
            )}
            <View style={styles.lines}>
              <Skeleton width="65%" height={14} />
              <Skeleton width="40%" />
              {shape === 'book' && <Skeleton width="55%" />}
            </View>
          </View>
          {shape === 'post' && (
            <>
              <Skeleton />
              <Skeleton width="75%" />
              <Skeleton height={72} radius={16} />
            </>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 8 },
});
