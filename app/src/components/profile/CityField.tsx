import { normalizeSearchText, PROVINCES, type Province } from '@derkenar/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Radio } from '../ui/Radio';
import { SearchField } from '../ui/SearchField';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface CityFieldProps {
  value: string;
  error: string | undefined;
  onChange: (city: Province) => void;
}

function searchProvinces(text: string): Province[] {
  const searchText = normalizeSearchText(text);
  return PROVINCES.map(province => ({
    province,
    matchIndex: normalizeSearchText(province).indexOf(searchText),
  }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({ province }) => province);
}

/** A field that opens a searchable sheet of the 81 provinces. */
export function CityField({ value, error, onChange }: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const cities = useMemo(() => searchProvinces(searchText), [searchText]);

  function openSheet(): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsOpen(true);
  }

  function selectCity(city: Province): void {
    setIsOpen(false);
    onChange(city);
  }

  return (
    <>
      <SelectField
        label={t('auth.profile.city')}
        placeholder={t('auth.profile.chooseCity')}
        icon={MapPin}
        value={value || null}
        error={error}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('auth.profile.chooseCity')}
        fullHeight
      >
        <SearchField
          label={t('auth.profile.searchCity')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <ScrollView
          role="radiogroup"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          {cities.map(city => (
            <Radio
              key={city}
              label={city}
              checked={city === value}
              onPress={() => selectCity(city)}
            />
          ))}
          {cities.length === 0 && <Text tone="secondary">{t('auth.profile.noCity')}</Text>}
        </ScrollView>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
