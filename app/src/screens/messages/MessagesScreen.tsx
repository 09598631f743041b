import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import type { TabScreenProps } from '../../navigation/types';

export function MessagesScreen({ navigation }: TabScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('navigation.tabs.Messages')} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="messages"
          title={t('messages.empty.title')}
          message={t('messages.empty.message')}
          action={{
            label: t('messages.empty.action'),
            onPress: () => navigation.navigate('ReaderSearch'),
          }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
