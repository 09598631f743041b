import { DEFAULT_LOCALE, LOCALES, type Locale } from '@derkenar/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Returns the supported language that `Accept-Language` prefers. */
export function getRequestLocale(request: Pick<FastifyRequest, 'headers'>): Locale {
  const language = new Negotiator(request).language([...LOCALES]);
  return LOCALES.find(locale => locale === language) ?? DEFAULT_LOCALE;
}
