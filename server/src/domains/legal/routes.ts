import {
  LEGAL_DOCUMENT_NAMES,
  LEGAL_TEXTS,
  legalRoutes,
  type LegalDocument,
  type LegalDocumentName,
  type Locale,
} from '@derkenar/contract';
import type { Config } from '../../core/config';
import type { ServerContext } from '../../core/context';
import { getRequestLocale } from '../../core/http/locale';
import type { Router } from '../../core/http/router';
import { DELETION_PAGE_PATH, getPageLocale, renderDocument, sendLegalPage } from './pages';

function getDocument(
  { operator, publicUrl }: Config,
  name: LegalDocumentName,
  locale: Locale,
): LegalDocument {
  return LEGAL_TEXTS[locale].buildDocuments(operator, publicUrl + DELETION_PAGE_PATH)[name];
}

export function registerLegalRoutes(router: Router, { config }: ServerContext): void {
  router.handle(legalRoutes.getLegalDocument, async ({ params, request }) =>
    getDocument(config, params.name, getRequestLocale(request)),
  );
  for (const name of LEGAL_DOCUMENT_NAMES) {
    router.app.get(`/legal/${name}`, { schema: { hide: true } }, (request, reply) => {
      const locale = getPageLocale(request);
      return sendLegalPage(config, reply, {
        locale,
        title: LEGAL_TEXTS[locale].titles[name],
        body: renderDocument(getDocument(config, name, locale)),
      });
    });
  }
}
