import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The state of the page beyond either end of the loaded messages. Its height is constant. */
export function PageStatus({
  hasError,
  onRetry,
}: {
  hasError: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const onlineStatus = hasError ? (
    <Button variant="secondary" size="small" label={t('common.retry')} onPress={onRetry} />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );
  return (
    <View style={styles.container}>
      {isOffline ? (
        <Text variant="caption" tone="secondary" align="center">
          {t('common.offline.nextPage')}
        </Text>
      ) : (
        onlineStatus
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
