import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
import type { ShelfEditor, ShelfTarget } from '../../hooks/shelves/useShelfEditor';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { toCalendarDate } from '../../utils/dates';
import { DatePickerSheet } from '../forms/DatePickerSheet';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';

const MINIMUM_DATE = '1900-01-01';

/** Asks when a book was finished, and puts it on Read with the answer. */
export function DateReadSheets({
  editor,
  target,
}: {
  editor: ShelfEditor;
  target: ShelfTarget;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { shelveBook } = useShelfActions();
  const { book, entry } = target;
  const today = toCalendarDate(new Date());

  function saveDate(dateRead: string | null): void {
    shelveBook(book, { shelf: 'read', dateRead, currentPage: null });
  }

  const options: SheetOption[] = [
    {
      label: t('shelf.dateRead.today'),
      description: formatCalendarDate(today),
      icon: CalendarCheck,
      onPress: () => saveDate(today),
    },
    {
      label: t('shelf.dateRead.pick'),
      icon: CalendarDays,
      onPress: () => editor.openSheet('datePicker', target),
    },
  ];
  if (entry?.shelf !== 'read') {
    // Omits dateRead, since null would clear the date of an earlier reading.
    const onPress = (): void => shelveBook(book, { shelf: 'read', currentPage: null });
    options.push({ label: t('shelf.dateRead.skip'), icon: CalendarOff, onPress });
  } else if (entry.dateRead) {
    options.push({
      label: t('shelf.dateRead.clear'),
      icon: CalendarOff,
      onPress: () => saveDate(null),
    });
  }

  return (
    <>
      <OptionsSheet
        visible={editor.activeSheet === 'dateOptions'}
        title={t('shelf.dateRead.question')}
        options={options}
        onClose={editor.closeSheet}
      />
      <DatePickerSheet
        visible={editor.activeSheet === 'datePicker'}
        title={t('shelf.dateRead.title')}
        value={(entry?.shelf === 'read' && entry.dateRead) || today}
        minimumDate={MINIMUM_DATE}
        maximumDate={today}
        onChange={saveDate}
        onClose={editor.closeSheet}
      />
    </>
  );
}
