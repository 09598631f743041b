import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';

/** The link beside a book's progress. `title` is the book's, for the accessible name. */
export function UpdateProgressButton({
  title,
  onPress,
}: {
  title: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      size="small"
      label={t('reading.progress.update')}
      aria-label={t('common.labelWithValue', {
        label: t('reading.progress.updateLabel'),
        value: title,
      })}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: 8 } });
