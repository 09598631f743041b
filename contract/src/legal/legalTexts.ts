import type { LegalDocument, LegalDocumentName, Operator } from '../api/legal';

/** The legal text of one language. */
export interface LegalTexts {
  titles: Record<LegalDocumentName, string>;
  /** Names no operator, so the app shows it without a request. */
  rules: LegalDocument;
  /** What deleting an account does. */
  deletion: LegalDocument;
  buildDocuments: (
    operator: Operator,
    deletionUrl: string,
  ) => Record<LegalDocumentName, LegalDocument>;
}

export function createSection(
  heading: string,
  ...paragraphs: string[]
): LegalDocument['sections'][number] {
  return { heading, paragraphs };
}
