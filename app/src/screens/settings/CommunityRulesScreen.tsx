import { useNavigation } from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { LegalSections } from '../../components/legal/LegalSections';
import { useLegalTexts } from '../../hooks/account/useLegalTexts';

const RULE_ICONS = [MessagesSquare, HeartHandshake, Sprout, Lock, Feather, Scale];

export function CommunityRulesScreen(): ReactElement {
  const navigation = useNavigation();
  const { titles, rules } = useLegalTexts();
  return (
    <FormScreenLayout header={<ScreenHeader title={titles.rules} onBack={navigation.goBack} />}>
      <LegalSections document={rules} icons={RULE_ICONS} />
    </FormScreenLayout>
  );
}
