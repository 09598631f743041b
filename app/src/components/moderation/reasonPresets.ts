import { LOCALES } from '@derkenar/contract';
import type { TFunction } from 'i18next';

export const REASON_PRESETS = ['harassment', 'hate', 'spam'] as const;

/** A reason is stored as the moderator's text. An unedited preset is shown in the viewer's language. */
export function translateReason(t: TFunction, reason: string): string {
  const preset = REASON_PRESETS.find(name =>
    LOCALES.some(lng => t(`moderation.decision.presets.${name}`, { lng }) === reason),
  );
  return preset ? t(`moderation.decision.presets.${preset}`) : reason;
}
