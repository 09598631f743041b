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
  const headerProps = {
    title: t(params.postId || params.outboxEntryId ? 'common.edit' : 'composer.title'),
    onCancel: navigation.goBack,
  };
  if (draft) return <ComposerForm initialDraft={draft} params={params} {...headerProps} />;
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <PostLoadState query={sourceQuery} isMissing={isMissing} />
    </Screen>
  );
}
