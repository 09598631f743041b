import { LEGAL_DOCUMENT_NAMES, type LegalDocumentName } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLegalTexts } from '../../hooks/account/useLegalTexts';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const DOCUMENT_ICONS: Record<LegalDocumentName, LucideIcon> = {
  rules: HeartHandshake,
  terms: FileText,
  privacy: FileLock,
  'child-safety': Sprout,
  contact: Mail,
};
const SIGN_UP_DOCUMENTS = ['rules', 'terms', 'privacy'] as const;

function useDocumentLink(): (name: LegalDocumentName) => { label: string; onPress: () => void } {
  const { navigate } = useNavigation();
  const { titles } = useLegalTexts();
  return name => ({
    label: titles[name],
    onPress: () =>
      name === 'rules' ? navigate('CommunityRules') : navigate('LegalDocument', { name }),
  });
}

/** Settings rows for every legal document. */
export function LegalRows(): ReactElement {
  const { t } = useTranslation();
  const getLink = useDocumentLink();
  return (
    <ListGroup title={t('account.sections.legal')}>
      {LEGAL_DOCUMENT_NAMES.map(name => (
        <ListRow key={name} icon={DOCUMENT_ICONS[name]} {...getLink(name)} />
      ))}
    </ListGroup>
  );
}

/** Links to the documents that a reader should see before signing up. */
export function LegalLinks(): ReactElement {
  const getLink = useDocumentLink();
  return (
    <View style={styles.links}>
      {SIGN_UP_DOCUMENTS.map(name => (
        <Button key={name} variant="link" size="small" {...getLink(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    columnGap: 16,
  },
});
