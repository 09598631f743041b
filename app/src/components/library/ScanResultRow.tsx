import BookX from 'lucide-react-native/icons/book-x';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookScan, ScanResult } from '../../hooks/library/useBookScan';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { joinDetails } from '../../utils/joinDetails';
import { AttachedBook } from '../book/AttachedBook';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

const STATUS_ICONS = {
  pending: Hourglass,
  notIsbn: TriangleAlert,
  absent: BookX,
  failed: CloudOff,
};

export function ScanResultRow({
  result,
  scan,
}: {
  result: ScanResult;
  scan: BookScan;
}): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { code } = result;
  const title = t(`scanner.results.${result.status}`);

  if ('book' in result) {
    const { book, status } = result;
    return (
      <AttachedBook
        book={book}
        detail={
          <Tag icon={Check} tone={status === 'shelved' ? 'success' : 'warning'} label={title} />
        }
        trailing={
          status === 'shelved' && (
            <Button
              variant="link"
              size="small"
              label={t('common.undo')}
              aria-label={t('common.labelWithValue', {
                label: t('common.undo'),
                value: book.title,
              })}
              onPress={() => scan.undoShelving(book)}
            />
          )
        }
      />
    );
  }

  const actions = {
    pending: undefined,
    notIsbn: undefined,
    absent: {
      label: t('scanner.suggest'),
      onPress: () => pushScreen('SuggestBook', { query: code }),
    },
    failed: { label: t('common.retry'), icon: RotateCw, onPress: () => scan.lookUpCode(code) },
  };
  return (
    <Banner
      icon={STATUS_ICONS[result.status]}
      title={title}
      message={joinDetails(code, result.status === 'notIsbn' ? t('scanner.notIsbnHint') : null)}
      action={actions[result.status]}
    />
  );
}
