import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/ui/EmptyState';
import { createStyles } from '../../hooks/ui/createStyles';

/** Replaces the navigator after a render error. `resetError` mounts it again at its first screen. */
export function CrashScreen({ resetError }: { resetError: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="error"
          title={t('navigation.crash.title')}
          message={t('navigation.crash.message')}
          action={{ label: t('navigation.crash.restart'), onPress: resetError }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
