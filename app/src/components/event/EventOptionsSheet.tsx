import type { ClubEvent } from '@derkenar/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelEvent } from '../../hooks/events/useEventMutations';
import { useIsEventOpen } from '../../hooks/events/useServerClock';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { OptionsSheet } from '../ui/OptionsSheet';
import type { SheetProps } from '../ui/Sheet';

interface EventOptionsSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  event: ClubEvent;
}

/** An admin's actions. An ended or cancelled event can only be duplicated. */
export function EventOptionsSheet({ event, ...sheetProps }: EventOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const cancelEvent = useCancelEvent();
  const params = { clubId: event.clubId, eventId: event.id };
  const editOption = {
    label: t('common.edit'),
    icon: Pencil,
    onPress: () => pushScreen('EventForm', params),
  };
  const duplicateOption = {
    label: t('events.duplicate'),
    icon: Copy,
    onPress: () => pushScreen('EventForm', { ...params, isDuplicate: true }),
  };
  const cancelOption = {
    label: t('events.cancel.label'),
    icon: CalendarX,
    destructive: true,
    onPress: () => void cancelEvent(event.id),
  };
  const options = useIsEventOpen(event)
    ? [editOption, duplicateOption, cancelOption]
    : [duplicateOption];
  return <OptionsSheet {...sheetProps} title={t('events.options')} options={options} />;
}
