import { z } from 'zod';
import { defineRoutes } from './route';

export const LEGAL_DOCUMENT_NAMES = [
  'rules',
  'terms',
  'privacy',
  'child-safety',
  'contact',
] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

const legalDocumentSchema = z.object({
  summary: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
});
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

/** Who runs this server. */
export interface Operator {
  name: string;
  email: string;
  childSafetyEmail: string;
  postalAddress: string | undefined;
}

export const legalRoutes = defineRoutes({
  getLegalDocument: {
    method: 'GET',
    path: '/legal-documents/:name',
    summary: 'Get a legal document with the operator’s details, in the request’s language',
    access: 'public',
    params: z.object({ name: z.enum(LEGAL_DOCUMENT_NAMES) }),
    response: legalDocumentSchema,
  },
});
