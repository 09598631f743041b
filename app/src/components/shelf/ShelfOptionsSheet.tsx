import { shelfSchema, type BookSummary, type ShelfEntry } from '@derkenar/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
import { isFinished, type ShelfEditor } from '../../hooks/shelves/useShelfEditor';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToast } from '../../hooks/ui/useToast';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';
import { SHELF_ICONS } from './shelfIcons';

interface ShelfOptionsSheetProps {
  editor: ShelfEditor;
  book: BookSummary;
  entry: ShelfEntry;
}

/** Move, date read, note, edition, privacy and removal for a shelved book. */
export function ShelfOptionsSheet({ editor, book, entry }: ShelfOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { showSuccess } = useToast();
  const { shelveBook, markReading, removeBook } = useShelfActions();
  const confirm = useConfirm();
  const pushScreen = usePushScreen();
  const privacyAction = entry.isPrivate ? 'show' : 'hide';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('shelf.remove.title'),
      message: t('shelf.remove.message', { title: book.title }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    removeBook(book);
    showSuccess(t('shelf.remove.done'));
  }

  const dateOption: SheetOption = {
    label: t('shelf.dateRead.title'),
    description: entry.dateRead ? formatCalendarDate(entry.dateRead) : undefined,
    icon: CalendarDays,
    onPress: () => editor.openSheet('dateOptions', { book, entry }),
  };
  const rereadOption: SheetOption = {
    label: t('reading.reread.action'),
    description: t('reading.reread.hint'),
    icon: RotateCcw,
    onPress: () => markReading(book, 0),
  };
  const historyOption: SheetOption = {
    label: t('reading.history.title'),
    icon: CalendarRange,
    onPress: () => pushScreen('ReadingHistory', { book }),
  };
  const options: SheetOption[] = [
    ...(entry.shelf === 'read' ? [rereadOption] : []),
    ...shelfSchema.options
      .filter(shelf => shelf !== entry.shelf && !(shelf === 'reading' && isFinished(entry)))
      .map(shelf => ({
        label:
          shelf === 'not_finished'
            ? t('shelf.own.not_finished')
            : t('shelf.moveTo', { shelf: t(`shelf.own.${shelf}`) }),
        icon: SHELF_ICONS[shelf],
        onPress: () => editor.moveBook({ book, entry }, shelf),
      })),
    ...(entry.shelf === 'read' ? [dateOption] : []),
    ...(entry.shelf !== 'want' || entry.dateRead ? [historyOption] : []),
    {
      label: t(entry.note ? 'shelf.note.edit' : 'shelf.note.add'),
      icon: NotebookPen,
      onPress: () => pushScreen('ShelfNote', { book, entry }),
    },
    {
      label: t('catalog.changeEdition.title'),
      icon: Layers,
      onPress: () => pushScreen('ChangeEdition', { book }),
    },
    {
      label: t(`shelf.privacy.${privacyAction}`),
      description: t(`shelf.privacy.${privacyAction}Description`),
      icon: entry.isPrivate ? Eye : Lock,
      onPress: () => shelveBook(book, { shelf: entry.shelf, isPrivate: !entry.isPrivate }),
    },
    {
      label: t('shelf.remove.label'),
      icon: Trash,
      destructive: true,
      onPress: () => void confirmRemoval(),
    },
  ];

  return (
    <OptionsSheet
      visible={editor.activeSheet === 'options'}
      title={book.title}
      options={options}
      onClose={editor.closeSheet}
    />
  );
}
