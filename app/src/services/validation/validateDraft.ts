import { createTextSchema, postTextSchema } from '@derkenar/contract';
import type { TFunction } from 'i18next';
import { hasDraftContent, type PostDraft } from '../drafts/postDraft';
import { validatePage } from './validatePage';
import { altTextSchema, validateText } from './validateText';

const quotationTextSchema = createTextSchema('quotation');

interface DraftValidation {
  isValid: boolean;
  /** What the writer must correct. */
  errorMessage: string | undefined;
  /** What the writer must still add. A blank draft has none. */
  requirement: string | undefined;
}

function findMissingPart({
  text,
  quotation,
  book,
  rating,
  requiresRating,
}: PostDraft): 'text' | 'quotation' | 'book' | 'rating' | null {
  if ((quotation?.text ?? text).trim() === '') return quotation ? 'quotation' : 'text';
  if ((quotation || requiresRating) && !book) return 'book';
  return requiresRating && rating === null ? 'rating' : null;
}

export function validateDraft(draft: PostDraft, t: TFunction): DraftValidation {
  const { text, quotation, photos, book } = draft;
  const missingPart = findMissingPart(draft);
  const hasValidAltTexts = photos.every(
    ({ altText }) => validateText(altTextSchema, altText).isValid,
  );
  const errorMessage =
    validateText(quotationTextSchema, quotation?.text ?? '').errorMessage ??
    validatePage(quotation?.page, book) ??
    validateText(postTextSchema, text).errorMessage ??
    (hasValidAltTexts ? undefined : t('composer.altText.invalid'));
  return {
    isValid: !missingPart && !errorMessage,
    errorMessage,
    requirement:
      missingPart && hasDraftContent(draft) ? t(`composer.missing.${missingPart}`) : undefined,
  };
}
