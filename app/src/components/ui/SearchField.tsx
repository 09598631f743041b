import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a clear button; `label` is also the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      labelHidden
      role="searchbox"
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={CircleX}
            tone="secondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -12 } });
