import type { BookDetail } from '@derkenar/contract';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { Button } from '../ui/Button';
import { ExpandableText } from '../ui/ExpandableText';
import { SectionHeader } from '../ui/SectionHeader';

export function BookBlurb({ book }: { book: BookDetail }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  return (
    <View>
      <SectionHeader title={t('book.blurb.title')} />
      <ExpandableText tone="secondary" text={book.blurb ?? t('book.blurb.missing')} />
      {book.blurb === null && book.isListed && (
        <Button
          variant="secondary"
          size="small"
          icon={PenLine}
          label={t('bookForm.edit.blurb')}
          onPress={() => pushScreen('SuggestEdit', { book })}
          style={styles.prompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { alignSelf: 'flex-start', marginTop: 4 } });
