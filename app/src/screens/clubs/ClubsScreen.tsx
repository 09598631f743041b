import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import type { TabScreenProps } from '../../navigation/types';

export function ClubsScreen({ navigation }: TabScreenProps<'Clubs'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('navigation.tabs.Clubs')} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="clubs"
          title={t('clubs.empty.title')}
          message={t('clubs.empty.message')}
          action={{ label: t('clubs.empty.action'), onPress: () => navigation.navigate('Library') }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
