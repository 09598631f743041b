import type { Spoiler } from '@derkenar/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  useSpoilerMask,
  type MarkableItem,
  type MarkableKind,
} from '../../hooks/spoiler/useSpoilerMask';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SpoilerCover } from './SpoilerCover';

interface SpoilerGateProps {
  kind: MarkableKind;
  item: MarkableItem;
  /** Shown under the cover, such as the book that the item is about. */
  fallback?: ReactNode;
  coverStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function MarkedContent({
  kind,
  item,
  spoiler,
  fallback,
  coverStyle,
  children,
}: SpoilerGateProps & { spoiler: Spoiler }): ReactElement {
  const { t } = useTranslation();
  const mask = useSpoilerMask(kind, item);
  if (mask.isMasked) {
    return (
      <>
        <SpoilerCover spoiler={spoiler} mask={mask} style={coverStyle} />
        {fallback}
      </>
    );
  }
  return (
    <>
      <View style={styles.label}>
        <Icon icon={Eye} size={13} tone="secondary" />
        <Text variant="small" tone="secondary" style={styles.labelText}>
          {mask.page === null ? t('spoiler.name') : t('spoiler.nameWithPage', { page: mask.page })}
        </Text>
      </View>
      {children}
    </>
  );
}

/** Mounts `children` only while `item` is unmasked, so neither a screen reader nor a selection finds them. */
export function SpoilerGate(props: SpoilerGateProps): ReactNode {
  const { spoiler } = props.item;
  return spoiler ? <MarkedContent {...props} spoiler={spoiler} /> : props.children;
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  labelText: { flexShrink: 1 },
});
