import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import type { Quotation } from '../../services/drafts/postDraft';
import { GrowingTextInput } from '../text/GrowingTextInput';
import { IconButton } from '../ui/IconButton';
import { PageInput } from './PageInput';
import { QuotationFrame } from './QuotationFrame';

interface QuotationEditorProps {
  quotation: Quotation;
  isPageInvalid: boolean;
  onChange: (quotation: Quotation) => void;
  /** Omitted for a published post, whose kind cannot change. */
  onRemove?: () => void;
}

/** The Composer's inputs for a quotation and its page. */
export function QuotationEditor({
  quotation,
  isPageInvalid,
  onChange,
  onRemove,
}: QuotationEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <QuotationFrame isRaised>
      <GrowingTextInput
        autoFocus
        scrollEnabled={false}
        aria-label={t('quotation.textLabel')}
        placeholder={t('quotation.placeholder')}
        value={quotation.text}
        onChangeText={text => onChange({ ...quotation, text })}
        style={styles.input}
      />
      <View style={styles.footer}>
        <PageInput
          label={t('quotation.pageInputLabel')}
          page={quotation.page}
          isInvalid={isPageInvalid}
          onChange={page => onChange({ ...quotation, page })}
        />
        {onRemove && (
          <IconButton icon={X} tone="secondary" label={t('quotation.remove')} onPress={onRemove} />
        )}
      </View>
    </QuotationFrame>
  );
}

const useStyles = createStyles(({ typography }) => ({
  input: { ...typography.quote, minHeight: 72, flexShrink: 0 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: 10,
    marginRight: -10,
  },
}));
