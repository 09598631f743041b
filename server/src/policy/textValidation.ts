import {
  findTextViolation,
  normalizeText,
  TEXT_LIMITS,
  type CaseTarget,
  type TextKind,
} from '@derkenar/contract';
import type { ServerContext } from '../core/context';
import type { Transaction } from '../core/database';
import { createFieldError, RequestError } from '../core/errors';
import { flagTarget } from './reportTargets';

declare const validatedTextBrand: unique symbol;

/** Text that other readers may be shown. Every query that stores user text requires this type. */
export type ValidatedText = string & { readonly [validatedTextBrand]: true };

const NAME_KINDS: TextKind[] = ['displayName', 'clubName', 'channelName'];

/** Checks the texts of one item. */
export interface TextValidator {
  /** Checks length and prohibited terms, and throws an error for the field at `path`. */
  validate(this: void, text: string, kind: TextKind, path: string): Promise<ValidatedText>;
  /** Queues the stored item for moderators if it is public and one of its texts was flagged. */
  recordFlag(this: void, target: CaseTarget): Promise<void>;
}

/** The title of the book `attachedBookId` is exempt from the list of terms. */
export function createTextValidator(
  { prohibitedTerms }: ServerContext,
  transaction: Transaction,
  attachedBookId?: string | null,
): TextValidator {
  let flaggedWord: string | undefined;
  return {
    async validate(text, kind, path) {
      const normalizedText = normalizeText(text);
      const violation = findTextViolation(normalizedText, kind, false);
      if (violation) throw createFieldError(path, { code: violation, max: TEXT_LIMITS[kind] });
      const { level, word } = await prohibitedTerms.checkText(transaction, normalizedText, {
        attachedBookId,
        isName: NAME_KINDS.includes(kind),
      });
      if (level === 'refuse')
        throw new RequestError('prohibited_term', {
          fields: { [path]: { code: 'prohibited_term', word } },
        });
      flaggedWord ??= word;
      return normalizedText as ValidatedText;
    },
    async recordFlag(target) {
      if (flaggedWord !== undefined) await flagTarget(transaction, target, flaggedWord);
    },
  };
}
