import type { Club } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClubStateMutation } from '../../hooks/clubs/useClubMutations';
import { isClubAdmin } from '../../services/cache/clubCache';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { ListRow } from '../ui/ListRow';

/** Stands for the book of a club that has none. An admin's press opens the book picker. */
export function ChooseBookRow({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { mutate: setClubState, isPending } = useClubStateMutation();
  const canChoose = isClubAdmin(club) && !club.isArchived;
  return (
    <>
      <ListRow
        icon={BookOpen}
        label={t(canChoose ? 'clubs.book.choose' : 'clubs.book.none')}
        description={club.isArchived ? undefined : t('clubs.book.noneHint')}
        disabled={isPending}
        onPress={canChoose ? () => setIsPickerVisible(true) : undefined}
        style={styles.row}
      />
      <BookPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={book => setClubState({ clubId: club.id, currentBookId: book.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
