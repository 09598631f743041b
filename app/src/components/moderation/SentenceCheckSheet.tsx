import { normalizeText, prohibitedTermRoutes } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSentenceCheckMutation } from '../../hooks/moderation/useModerationMutations';
import { FormSheet } from '../forms/FormSheet';
import { Card } from '../ui/Card';
import type { SheetProps } from '../ui/Sheet';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { layoutStyles } from './layoutStyles';
import { TERM_LEVEL_TONES } from './TermRow';

/** Tries a sentence against the list, without publishing anything. */
export function SentenceCheckSheet(
  sheetProps: Pick<SheetProps, 'visible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  const { data, variables, mutateAsync } = useSentenceCheckMutation();
  const form = useSchemaForm({
    schema: prohibitedTermRoutes.checkSentence.body,
    initialValues: { text: '' },
    onSubmit: async body => void (await mutateAsync(body)),
  });
  const result = variables?.text === normalizeText(form.values.text) ? data : undefined;
  return (
    <FormSheet
      {...sheetProps}
      title={t('moderation.terms.check')}
      form={form}
      submitLabel={t('moderation.terms.checkSubmit')}
    >
      <TextField
        {...form.getTextFieldProps('text')}
        multiline
        autoCorrect={false}
        label={t('moderation.terms.sentence')}
      />
      {result && (
        <Card variant="inset" role="status" aria-live="polite" style={layoutStyles.column}>
          <Text variant="label">{t(`moderation.terms.levelHints.${result.level}`)}</Text>
          <View style={layoutStyles.row}>
            {result.matches.map(({ level, word, term }, index) => (
              <Tag
                key={index}
                tone={TERM_LEVEL_TONES[level]}
                label={word === term ? term : `${word} (${term})`}
              />
            ))}
          </View>
        </Card>
      )}
    </FormSheet>
  );
}
