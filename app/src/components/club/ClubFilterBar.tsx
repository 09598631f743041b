import {
  JOIN_MODES,
  PROVINCES,
  TEXT_LIMITS,
  type JoinMode,
  type Province,
} from '@derkenar/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import type { ClubFilters } from '../../services/cache/clubCache';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { OptionsSheet } from '../ui/OptionsSheet';
import { PillTabs } from '../ui/PillTabs';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { Switch } from '../ui/Switch';
import { TextField } from '../ui/TextField';

const LARGEST_CITIES: Province[] = ['İstanbul', 'Ankara', 'İzmir'];

export const EMPTY_CLUB_FILTERS: ClubFilters = { district: '', isOnlineOnly: false };

interface ClubFilterBarProps {
  filters: ClubFilters;
  onChange: (filters: ClubFilters) => void;
}

/** The browse list's title, its city chips with the reader's city first, and its other filters. */
export function ClubFilterBar({ filters, onChange }: ClubFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'cities' | 'filters'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const updateFilters = (fields: Partial<ClubFilters>): void => onChange({ ...filters, ...fields });
  const chipCities = [
    ...new Set([...PROVINCES.filter(city => city === user.city), ...LARGEST_CITIES]),
  ].slice(0, LARGEST_CITIES.length);
  const otherCity = filters.city && !chipCities.includes(filters.city) ? filters.city : undefined;
  const filterCount = [filters.joinMode, filters.district.trim(), filters.isOnlineOnly].filter(
    Boolean,
  ).length;

  return (
    <View>
      <View style={styles.titleRow}>
        <SectionHeader title={t('clubs.browse.title')} style={styles.title} />
        <Button
          size="small"
          variant={filterCount > 0 ? 'primary' : 'plain'}
          icon={SlidersHorizontal}
          label={joinDetails(t('clubs.browse.filter'), filterCount)}
          onPress={() => setOpenSheet('filters')}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {chipCities.map(city => (
          <Chip
            key={city}
            label={city}
            icon={city === user.city ? MapPin : undefined}
            selected={city === filters.city}
            onPress={() => updateFilters({ city: city === filters.city ? undefined : city })}
          />
        ))}
        <Chip
          dropdown
          label={otherCity ?? t('clubs.browse.allCities')}
          selected={!!otherCity}
          onPress={() => setOpenSheet('cities')}
        />
      </ScrollView>
      <OptionsSheet
        title={t('auth.profile.chooseCity')}
        visible={openSheet === 'cities'}
        onClose={closeSheet}
        options={[undefined, ...PROVINCES].map(city => ({
          label: city ?? t('clubs.browse.allCities'),
          selected: city === filters.city,
          onPress: () => updateFilters({ city }),
        }))}
      />
      <Sheet
        title={t('clubs.browse.filter')}
        visible={openSheet === 'filters'}
        onClose={closeSheet}
      >
        <View style={styles.form}>
          <PillTabs<JoinMode | 'all'>
            tabs={[
              { value: 'all', label: t('common.seeAll') },
              ...JOIN_MODES.map(value => ({ value, label: t(`clubs.joinModes.${value}.label`) })),
            ]}
            value={filters.joinMode ?? 'all'}
            onChange={value => updateFilters({ joinMode: value === 'all' ? undefined : value })}
          />
          <TextField
            label={t('clubs.browse.district')}
            placeholder={t('clubs.form.districtPlaceholder')}
            maxLength={TEXT_LIMITS.district}
            value={filters.district}
            onChangeText={district => updateFilters({ district })}
          />
          <Switch
            icon={Video}
            label={t('clubs.browse.onlineOnly')}
            checked={filters.isOnlineOnly}
            onChange={isOnlineOnly => updateFilters({ isOnlineOnly })}
          />
          <Button size="large" label={t('clubs.browse.showResults')} onPress={closeSheet} />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16 },
  title: { flex: 1 },
  chips: { gap: 6, paddingHorizontal: 16, paddingBottom: 12 },
  form: { gap: 16 },
});
