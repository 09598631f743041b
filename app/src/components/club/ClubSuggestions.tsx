import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSuggestionsQuery } from '../../hooks/users/useUserQueries';
import { ListGroup } from '../ui/ListGroup';
import { ClubRow } from './ClubRow';

const MAX_CLUB_COUNT = 3;

/** Clubs to join, for an empty feed. */
export function ClubSuggestions(): ReactElement | null {
  const { t } = useTranslation();
  const clubs = useSuggestionsQuery().data?.clubs ?? [];
  if (clubs.length === 0) return null;
  return (
    <View style={styles.section}>
      <ListGroup title={t('clubs.suggestions')}>
        {clubs.slice(0, MAX_CLUB_COUNT).map(club => (
          <ClubRow key={club.id} club={club} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 24 } });
