import { MAX_COUNTED_EDITIONS } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';

/** Returns a formatter for a contributor's or publisher's edition count, which the server caps. */
export function useFormatEditionCount(): (count: number) => string {
  const { t } = useTranslation();
  return count =>
    count >= MAX_COUNTED_EDITIONS
      ? t('catalog.manyEditions', { limit: MAX_COUNTED_EDITIONS })
      : t('library.editionCount', { count });
}
