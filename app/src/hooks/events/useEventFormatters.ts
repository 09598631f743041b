import { useTranslation } from 'react-i18next';
import { getEventFormatters, type EventFormatters } from '../../services/events/eventFormatters';

export function useEventFormatters(): EventFormatters {
  return getEventFormatters(useTranslation().i18n.language);
}
