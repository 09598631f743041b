import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { LegalSections } from '../../components/legal/LegalSections';
import { ErrorState } from '../../components/ui/ErrorState';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useLegalDocumentQuery } from '../../hooks/account/useLegalDocumentQuery';
import { useLegalTexts } from '../../hooks/account/useLegalTexts';
import type { RootStackScreenProps } from '../../navigation/types';

/** A document that names the operator, and so comes from the server. */
export function LegalDocumentScreen({
  route,
}: Pick<RootStackScreenProps<'LegalDocument'>, 'route'>): ReactElement {
  const navigation = useNavigation();
  const { titles } = useLegalTexts();
  const { name } = route.params;
  const { data, isFetching, isPaused, refetch } = useLegalDocumentQuery(name);
  const fallback = isFetching ? (
    <SkeletonList shape="post" />
  ) : (
    <ErrorState offline={isPaused} onRetry={() => void refetch()} />
  );
  return (
    <FormScreenLayout header={<ScreenHeader title={titles[name]} onBack={navigation.goBack} />}>
      {data ? <LegalSections document={data} /> : fallback}
    </FormScreenLayout>
  );
}
