import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SuspensionNotice } from '../../components/account/StatusNotices';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { FeedList, type FeedListHandle } from '../../components/feed/FeedList';
import { Screen } from '../../components/layouts/Screen';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { PillTabs } from '../../components/ui/PillTabs';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import { createStyles } from '../../hooks/ui/createStyles';
import type { TabScreenProps } from '../../navigation/types';

const FEED_KINDS = ['following', 'explore'] as const;
type FeedTab = (typeof FEED_KINDS)[number];

export function FeedScreen({ navigation }: TabScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSuspended = useIsSuspended();
  const activeListRef = useRef<FeedListHandle>(null);
  const [activeKind, setActiveKind] = useState<FeedTab>('following');
  const [mountedKinds, setMountedKinds] = useState([activeKind]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) activeListRef.current?.showNewestPosts();
      }),
    [navigation],
  );

  function selectKind(kind: FeedTab): void {
    if (kind === activeKind) activeListRef.current?.showNewestPosts();
    if (!mountedKinds.includes(kind)) setMountedKinds([...mountedKinds, kind]);
    setActiveKind(kind);
  }

  return (
    <Screen>
      <FeedHeader />
      <OfflineBanner message={t('feed.offline')} />
      {isSuspended && <SuspensionNotice style={styles.section} />}
      <PillTabs
        tabs={FEED_KINDS.map(kind => ({ value: kind, label: t(`feed.tabs.${kind}`) }))}
        value={activeKind}
        onChange={selectKind}
        style={styles.section}
      />
      <View style={styles.lists}>
        {mountedKinds.map(kind => (
          <FeedList
            key={kind}
            ref={kind === activeKind ? activeListRef : undefined}
            kind={kind}
            isActive={kind === activeKind}
          />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginHorizontal: spacing.md, marginBottom: 12 },
  lists: { flex: 1 },
}));
