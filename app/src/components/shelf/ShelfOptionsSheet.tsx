import { shelfSchema, type BookSummary, type ShelfEntry } from '@derkenar/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { usePushScreen } from '../../hooks/feed/usePushScreen';
import type { ShelfEditor } from '../../hooks/library/useShelfEditor';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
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
  const { shelveBook, removeBook } = useShelfActions();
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
  const options: SheetOption[] = [
    ...shelfSchema.options
      .filter(shelf => shelf !== entry.shelf)
      .map(shelf => ({
        label:
          shelf === 'not_finished'
            ? t('shelf.own.not_finished')
            : t('shelf.moveTo', { shelf: t(`shelf.own.${shelf}`) }),
        icon: SHELF_ICONS[shelf],
        onPress: () => editor.moveBook({ book, entry }, shelf),
      })),
    ...(entry.shelf === 'read' ? [dateOption] : []),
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
