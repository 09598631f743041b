import { TEXT_LIMITS, parseIsbn } from '@derkenar/contract';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScanResultRow } from '../../components/library/ScanResultRow';
import { ScannerViewfinder } from '../../components/library/ScannerViewfinder';
import { ShelfSelector } from '../../components/shelf/ShelfSelector';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Switch } from '../../components/ui/Switch';
import { TextField } from '../../components/ui/TextField';
import { useBookScan } from '../../hooks/library/useBookScan';
import type { RootStackScreenProps } from '../../navigation/types';
import { playHaptic } from '../../services/haptics';

export function ScannerScreen({
  navigation,
  route,
}: RootStackScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState(route.params?.shelf);
  const [text, setText] = useState('');
  const lastCodeRef = useRef<string>(null);
  const scan = useBookScan(shelf, book => {
    if (navigation.isFocused()) navigation.replace('BookDetail', { bookId: book.id });
  });
  const [latestRow, ...earlierRows] = scan.results.map(result => (
    <ScanResultRow key={result.code} result={result} scan={scan} />
  ));

  function handleScan(code: string): void {
    if (code === lastCodeRef.current) return;
    lastCodeRef.current = code;
    playHaptic('impact');
    scan.lookUpCode(code);
  }

  function submitText(): void {
    if (text.trim()) scan.lookUpCode(text.trim());
    if (parseIsbn(text)) setText('');
  }

  return (
    <FormScreenLayout
      header={<ScreenHeader title={t('scanner.title')} onBack={navigation.goBack} />}
    >
      <ScannerViewfinder onScan={handleScan} />
      {latestRow}
      <Card style={styles.modeCard}>
        <Switch
          label={t('scanner.batch')}
          description={t('scanner.batchDescription')}
          checked={shelf !== undefined}
          onChange={isOn => setShelf(isOn ? 'want' : undefined)}
        />
        {shelf && (
          <View style={styles.shelves}>
            <ShelfSelector value={shelf} onSelect={setShelf} />
          </View>
        )}
      </Card>
      <TextField
        label={t('scanner.typeIsbn')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.searchQuery}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        trailing={
          <IconButton
            icon={Search}
            tone="primary"
            label={t('scanner.find')}
            disabled={!text.trim()}
            onPress={submitText}
            style={styles.findButton}
          />
        }
      />
      {earlierRows}
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({
  modeCard: { paddingVertical: 4 },
  shelves: { marginBottom: 12 },
  findButton: { marginRight: -12 },
});
