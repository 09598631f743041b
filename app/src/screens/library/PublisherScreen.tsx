import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { CreditPage, NoCreditedBooks } from '../../components/library/CreditPage';
import { usePublisherQuery } from '../../hooks/books/useCatalogQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function PublisherScreen({
  navigation,
  route,
}: RootStackScreenProps<'Publisher'>): ReactElement {
  const { t } = useTranslation();
  const query = usePublisherQuery(route.params.publisherId);
  if (!query.data) {
    return (
      <DetailScreenFallback
        title={t('catalog.roles.publisher')}
        query={query}
        skeleton="book"
        notFound={<NoCreditedBooks />}
        onBack={navigation.goBack}
      />
    );
  }
  const { id, name, editionCount } = query.data;
  return (
    <CreditPage
      id={id}
      name={name}
      credits={[{ role: 'publisher', editionCount }]}
      initialRole="publisher"
    />
  );
}
