import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../network/OfflineBanner';
import { PagedList } from './PagedList';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type ListProps<Item> = ComponentProps<typeof PagedList<Item>>;

interface QueryScreenLayoutProps<Item> extends Partial<Omit<ListProps<Item>, 'header'>> {
  title: string;
  query: ListProps<Item>['query'];
  actions?: ReactNode;
  /** Padded, spaced sections above the rows. A screen without `items` shows only these. */
  children?: ReactNode;
}

/** A pushed screen bound to one query, with its loading, error and offline states and pull to refresh. */
export function QueryScreenLayout<Item>({
  title,
  actions,
  children,
  ...listProps
}: QueryScreenLayoutProps<Item>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} actions={actions} onBack={() => navigation.goBack()} />
      <OfflineBanner />
      <PagedList<Item>
        items={[]}
        renderItem={() => null}
        keyExtractor={String}
        skeleton="book"
        empty={null}
        header={children ? <View style={styles.sections}>{children}</View> : null}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12, paddingHorizontal: 16, paddingBottom: 12 },
});
