import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface BlockedContentNoticeProps {
  kind: 'post' | 'comment';
  isLoading?: boolean;
  onOpen: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What a club admin sees instead of a blocked member's post or comment, until they open it. */
export function BlockedContentNotice({
  kind,
  isLoading,
  onOpen,
  style,
}: BlockedContentNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="inset" style={[styles.card, style]}>
      <Icon icon={EyeOff} size={18} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.text}>
        {t(`clubs.blocked.${kind}`)}
      </Text>
      <Button
        variant="link"
        size="small"
        label={t('clubs.blocked.open')}
        loading={isLoading}
        onPress={() => onOpen()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
  text: { flex: 1 },
});
