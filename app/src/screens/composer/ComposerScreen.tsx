import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerForm } from '../../components/composer/ComposerForm';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { PostLoadState } from '../../components/post/PostLoadState';
import { useInitialDraft } from '../../hooks/composer/useInitialDraft';
import type { RootStackScreenProps } from '../../navigation/types';

export function ComposerScreen({
  navigation,
  route: { params = {} },
}: RootStackScreenProps<'Composer'>): ReactElement {
  const { t } = useTranslation();
  const { draft, isMissing, sourceQuery } = useInitialDraft(params);
  if (draft)
    return <ComposerForm initialDraft={draft} params={params} onCancel={navigation.goBack} />;
  return (
    <Screen>
      <ScreenHeader title={t('post.title')} onCancel={navigation.goBack} />
      <PostLoadState query={sourceQuery} isMissing={isMissing} />
    </Screen>
  );
}
