import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SpoilerControl } from '../../hooks/spoiler/useSpoilerControl';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Switch } from '../ui/Switch';
import { SpoilerScope } from './SpoilerScope';

/** The Composer's spoiler mark. */
export function SpoilerSwitchCard({ control }: { control: SpoilerControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Switch
        leading={<Icon icon={EyeOff} />}
        label={t('spoiler.toggle')}
        checked={control.mark !== null}
        onChange={control.toggleMark}
      />
      <SpoilerScope control={control} style={styles.scope} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 }, scope: { marginBottom: 14 } });
