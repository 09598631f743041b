import type { BookDetail } from '@derkenar/contract';
import Merge from 'lucide-react-native/icons/merge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import type { ShelfEditor } from '../../hooks/shelves/useShelfEditor';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { SHELF_ICONS } from '../shelf/shelfIcons';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';
import type { SheetProps } from '../ui/Sheet';

interface BookOptionsSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  book: BookDetail;
  editor: ShelfEditor;
}

/** The book page's menu, with the catalogue tools for a moderator. */
export function BookOptionsSheet({
  book,
  editor,
  ...sheetProps
}: BookOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const shareLink = useShareLink();
  const isModerator = useCurrentUser().role === 'moderator';
  const { id: bookId, workId, isListed, shelfEntry: entry } = book;

  const createMergeOption = (kind: 'work' | 'edition'): SheetOption => ({
    label: t(`catalogModeration.merge.actions.${kind}`),
    icon: Merge,
    onPress: () => pushScreen('MergeDuplicate', { kind, book }),
  });
  const options: (SheetOption | false)[] = [
    entry !== null && {
      label: t('shelf.options'),
      icon: SHELF_ICONS[entry.shelf],
      onPress: () => editor.openSheet('options', { book, entry }),
    },
    {
      label: t('book.share'),
      icon: Share2,
      onPress: () => shareLink({ name: 'BookDetail', params: { bookId } }, book.title),
    },
    isListed && {
      label: t('bookForm.edit.title'),
      icon: PenLine,
      onPress: () => pushScreen('SuggestEdit', { book }),
    },
    isModerator && {
      label: t(isListed ? 'catalogModeration.correction.title' : 'catalogModeration.addToCatalog'),
      icon: NotebookPen,
      onPress: () => pushScreen('CorrectBook', { bookId, fields: book }),
    },
    isModerator && createMergeOption('edition'),
    isModerator && isListed && createMergeOption('work'),
    isModerator &&
      book.editionCount > 1 && {
        label: t('catalogModeration.split.title'),
        icon: Split,
        onPress: () => pushScreen('SplitWork', { bookId, workId }),
      },
  ];
  return (
    <OptionsSheet
      {...sheetProps}
      title={t('catalog.options')}
      options={options.filter(option => option !== false)}
    />
  );
}
