import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { PostLoadState } from '../../components/post/PostLoadState';
import { ShareImageEditor } from '../../components/shareImage/ShareImageEditor';
import { canShareAsImage } from '../../components/shareImage/shareLayout';
import { SpoilerGate } from '../../components/spoiler/SpoilerGate';
import { EmptyState } from '../../components/ui/EmptyState';
import { usePostQuery } from '../../hooks/posts/usePostQueries';
import type { RootStackScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/errors';

const SCREEN_EDGES = ['top', 'left', 'right', 'bottom'] as const;

export function ShareImageScreen({
  navigation,
  route,
}: RootStackScreenProps<'ShareImage'>): ReactElement {
  const { t } = useTranslation();
  const query = usePostQuery(route.params.postId);
  const post = query.data;

  function renderContent(): ReactElement {
    if (!post) return <PostLoadState query={query} isMissing={isNotFoundError(query.error)} />;
    if (!canShareAsImage(post)) {
      return (
        <EmptyState
          illustration="private"
          title={t('shareImage.unavailable.title')}
          message={t('shareImage.unavailable.message')}
          action={{ label: t('post.gone.action'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <View style={styles.content}>
        <SpoilerGate kind="post" item={post}>
          <ShareImageEditor post={post} />
        </SpoilerGate>
      </View>
    );
  }

  return (
    <Screen edges={SCREEN_EDGES}>
      <ScreenHeader title={t('shareImage.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: 16, padding: 16, paddingTop: 4 } });
