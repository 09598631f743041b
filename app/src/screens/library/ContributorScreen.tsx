import { contributorRoleSchema } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { CreditPage, NoCreditedBooks } from '../../components/library/CreditPage';
import { useContributorQuery } from '../../hooks/books/useCatalogQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function ContributorScreen({
  navigation,
  route,
}: RootStackScreenProps<'Contributor'>): ReactElement {
  const { t } = useTranslation();
  const { contributorId, role: initialRole } = route.params;
  const query = useContributorQuery(contributorId);
  if (!query.data) {
    return (
      <DetailScreenFallback
        title={t(`catalog.roles.${initialRole}`)}
        query={query}
        skeleton="book"
        notFound={<NoCreditedBooks />}
        onBack={navigation.goBack}
      />
    );
  }
  const { id, name, editionCounts } = query.data;
  const credits = contributorRoleSchema.options
    .map(role => ({ role, editionCount: editionCounts[role] }))
    .filter(({ role, editionCount }) => editionCount > 0 || role === initialRole);
  return <CreditPage id={id} name={name} credits={credits} initialRole={initialRole} />;
}
