import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';

// `under_15` is offered so that a child can answer truthfully; the schema refuses it.
const AGE_BAND_OPTIONS = ['under_15', '15_17', 'adult'] as const;

interface AgeBandFieldProps {
  value: string;
  hint: string;
  error: string | undefined;
  onChange: (ageBand: string) => void;
}

export function AgeBandField({ value, hint, error, onChange }: AgeBandFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('auth.profile.ageBand');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {AGE_BAND_OPTIONS.map(ageBand => (
          <Button
            key={ageBand}
            role="radio"
            aria-checked={ageBand === value}
            label={t(`auth.profile.ageBands.${ageBand}`)}
            variant={ageBand === value ? 'primary' : 'secondary'}
            onPress={() => onChange(ageBand)}
            style={styles.option}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
}));
