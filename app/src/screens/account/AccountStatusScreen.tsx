import type { Sanction } from '@derkenar/contract';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SanctionCard } from '../../components/account/SanctionCard';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { useIsSuspended, useSanctionsQuery } from '../../hooks/account/useAccountStatus';
import type { RootStackScreenProps } from '../../navigation/types';

function renderSanction({ item }: { item: Sanction }): ReactElement {
  return <SanctionCard key={item.id} sanction={item} />;
}

export function AccountStatusScreen({
  navigation,
}: RootStackScreenProps<'AccountStatus'>): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const query = useSanctionsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('account.status.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <PagedList
        query={query}
        items={query.items}
        renderItem={renderSanction}
        keyExtractor={sanction => sanction.id}
        skeleton="post"
        header={
          isSuspended ? (
            <Banner
              icon={ShieldAlert}
              title={t('account.suspended.title')}
              message={`${t('account.suspended.message')} ${t('account.suspended.allowed')}`}
              style={styles.banner}
            />
          ) : null
        }
        empty={
          isSuspended ? null : (
            <EmptyState
              illustration="people"
              title={t('account.status.emptyTitle')}
              message={t('account.status.emptyMessage')}
              action={{
                label: t('account.status.readRules'),
                onPress: () => navigation.navigate('CommunityRules'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 16, marginBottom: 12 } });
