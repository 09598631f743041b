import { MAX_PAGE_COUNT } from '@derkenar/contract';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

const INPUT_WIDTH = 68;

interface PageInputProps {
  /** The accessible name. */
  label: string;
  page: number | null;
  isInvalid: boolean;
  onChange: (page: number | null) => void;
  ref?: Ref<NativeTextInput>;
}

/** A compact input for an optional page number. */
export function PageInput({ label, page, isInvalid, onChange, ref }: PageInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {t('quotation.pageLabel')}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={isInvalid}
        inputMode="numeric"
        selectTextOnFocus
        maxLength={String(MAX_PAGE_COUNT).length}
        placeholder="–"
        value={page === null ? '' : String(page)}
        onChangeText={text => onChange(Number(text.replace(/\D/g, '')) || null)}
        style={[styles.input, { width }, isInvalid && styles.invalid]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    fontFamily: fonts.medium,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.error },
}));
