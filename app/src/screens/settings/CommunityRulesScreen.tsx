import { useNavigation } from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../hooks/ui/createStyles';

const RULES = [
  { name: 'respect', icon: MessagesSquare },
  { name: 'hate', icon: HeartHandshake },
  { name: 'minors', icon: Sprout },
  { name: 'privacy', icon: Lock },
  { name: 'authenticity', icon: Feather },
] as const;

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('auth.rules.title')} onBack={navigation.goBack} />}
    >
      <Text variant="quote" tone="secondary">
        {t('auth.rules.summary')}
      </Text>
      {RULES.map(({ name, icon }) => (
        <Card key={name} accessible tabIndex={0} style={styles.rule}>
          <View style={styles.ruleHeader}>
            <IconTile icon={icon} />
            <Text role="heading" variant="subheading" style={styles.ruleTitle}>
              {t(`auth.rules.items.${name}.title`)}
            </Text>
          </View>
          <Text tone="secondary">{t(`auth.rules.items.${name}.text`)}</Text>
        </Card>
      ))}
      <Text variant="caption" tone="secondary" align="center">
        {t('auth.rules.enforcement')}
      </Text>
    </FormScreenLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rule: { gap: spacing.sm },
  ruleHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  ruleTitle: { flex: 1 },
}));
