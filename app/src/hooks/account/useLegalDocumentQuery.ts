import { legalRoutes, type LegalDocument, type LegalDocumentName } from '@derkenar/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';

export function useLegalDocumentQuery(name: LegalDocumentName): UseQueryResult<LegalDocument> {
  const { apiClient } = useSession();
  const { locale } = usePreferences();
  return useQuery({
    queryKey: ['legalDocuments', name, locale],
    queryFn: ({ signal }) =>
      apiClient.call(legalRoutes.getLegalDocument, { params: { name } }, { signal }),
  });
}
