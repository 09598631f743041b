import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import type { SpoilerControl } from '../../hooks/spoiler/useSpoilerControl';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { PageInput } from '../quotation/PageInput';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';

interface SpoilerScopeProps {
  control: SpoilerControl;
  style?: StyleProp<ViewStyle>;
}

/** Chooses between a page and the whole book, and states the effect. Renders nothing without a mark. */
export function SpoilerScope({
  control: { mark, edition, errorMessage, setPage },
  style,
}: SpoilerScopeProps): ReactElement | null {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  if (!mark) return null;
  const isWholeBook = mark.page === null;
  const hintKind = isWholeBook || !edition?.pageCount ? 'wholeBook' : 'page';
  return (
    <View style={[styles.scope, style]}>
      {edition && (
        <View style={styles.row}>
          <PageInput
            ref={inputRef}
            label={t('spoiler.pageLabel')}
            page={mark.page}
            isInvalid={!!errorMessage}
            onChange={setPage}
          />
          <Chip
            label={t('spoiler.wholeBook')}
            selected={isWholeBook}
            onPress={() => (isWholeBook ? inputRef.current?.focus() : setPage(null))}
          />
        </View>
      )}
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          aria-live="polite"
        >
          {edition
            ? t(`spoiler.hint.${hintKind}`, { title: edition.title })
            : t('spoiler.hint.noBook')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
});
