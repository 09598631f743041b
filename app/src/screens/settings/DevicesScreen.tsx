import type { DeviceSession } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { DeviceCard } from '../../components/settings/DeviceCard';
import { Text } from '../../components/ui/Text';
import { useDeviceSessionsQuery } from '../../hooks/auth/useDeviceSessions';
import { createStyles } from '../../hooks/ui/createStyles';
import type { RootStackScreenProps } from '../../navigation/types';

function renderDevice({ item }: { item: DeviceSession }): ReactElement {
  return <DeviceCard session={item} />;
}

export function DevicesScreen({ navigation }: RootStackScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useDeviceSessionsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('settings.devices.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <PagedList
        query={query}
        items={query.items}
        renderItem={renderDevice}
        keyExtractor={session => session.id}
        rowLayout="cards"
        skeleton="person"
        // The list always holds this device.
        empty={null}
        header={
          <Text tone="secondary" style={styles.description}>
            {t('settings.devices.description')}
          </Text>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  description: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
