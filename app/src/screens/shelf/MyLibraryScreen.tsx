import type { ShelfItem } from '@derkenar/contract';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyLibraryMenu } from '../../components/shelf/MyLibraryMenu';
import { ShelfBrowser } from '../../components/shelf/ShelfBrowser';
import { ShelfEditorSheets } from '../../components/shelf/ShelfEditorSheets';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useShelfEditor } from '../../hooks/shelves/useShelfEditor';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import type { RootStackScreenProps } from '../../navigation/types';

export function MyLibraryScreen({
  navigation,
  route,
}: RootStackScreenProps<'MyLibrary'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const editor = useShelfEditor();
  const { openSheet } = editor;
  const openItemSheet = useCallback(
    (sheet: 'options' | 'progress', { book, ...entry }: ShelfItem) =>
      openSheet(sheet, { book, entry }),
    [openSheet],
  );
  const openLibrary = (): void => navigation.popTo('Tabs', { screen: 'Library' });

  return (
    <>
      <ShelfBrowser
        title={t('navigation.menu.myLibrary')}
        userId={user.id}
        initialShelf={route.params?.shelf}
        fallbackCounts={user.shelfCounts}
        headerAction={<MyLibraryMenu onSearch={openLibrary} />}
        onOpenSheet={openItemSheet}
        renderEmptyShelf={shelf => (
          <>
            <EmptyState
              illustration="shelf"
              title={t('shelf.empty.title')}
              message={t(`shelf.empty.${shelf}`)}
              action={{ label: t('shelf.empty.action'), onPress: openLibrary }}
            />
            <Button
              variant="link"
              label={t('shelfImport.action')}
              onPress={() => navigation.navigate('ShelfImport')}
            />
          </>
        )}
      />
      <ShelfEditorSheets editor={editor} />
    </>
  );
}
