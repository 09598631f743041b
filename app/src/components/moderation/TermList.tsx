import { TEXT_LIMITS, type ProhibitedTerm, type TermLevel } from '@derkenar/contract';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTermsQuery } from '../../hooks/moderation/useModerationQueries';
import { PagedList } from '../layouts/PagedList';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { layoutStyles } from './layoutStyles';
import { SentenceCheckSheet } from './SentenceCheckSheet';
import { TERM_LEVELS, TermFormSheet } from './TermFormSheet';
import { TermRow } from './TermRow';

function renderTerm({ item }: { item: ProhibitedTerm }): ReactElement {
  return <TermRow term={item} />;
}

/** The slur check's terms and exceptions. */
export function TermList(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [level, setLevel] = useState<TermLevel>();
  const [openSheet, setOpenSheet] = useState<'term' | 'sentence'>();
  const [formKey, setFormKey] = useState(0);
  const query = useTermsQuery(text, level);
  const closeSheet = (): void => setOpenSheet(undefined);

  function openTermForm(): void {
    setFormKey(formKey + 1);
    setOpenSheet('term');
  }

  const addAction = { label: t('moderation.terms.add'), icon: Plus, onPress: openTermForm };
  return (
    <>
      <PagedList
        query={query}
        items={query.items}
        renderItem={renderTerm}
        keyExtractor={term => term.text}
        rowLayout="grouped"
        skeleton="person"
        header={
          <View style={styles.header}>
            <View style={[layoutStyles.card, layoutStyles.inset]}>
              <SearchField
                label={t('moderation.terms.search')}
                maxLength={TEXT_LIMITS.prohibitedTerm}
                value={text}
                onChangeText={setText}
              />
              <View style={layoutStyles.row}>
                <Button
                  variant="secondary"
                  icon={FlaskConical}
                  label={t('moderation.terms.check')}
                  onPress={() => setOpenSheet('sentence')}
                  style={layoutStyles.grow}
                />
                <Button {...addAction} style={layoutStyles.grow} />
              </View>
            </View>
            <ChipGroup
              scrollable
              label={t('moderation.terms.level')}
              options={[undefined, ...TERM_LEVELS]}
              value={level}
              getOptionLabel={option =>
                t(option ? `moderation.terms.levels.${option}` : 'common.seeAll')
              }
              onChange={setLevel}
            />
          </View>
        }
        empty={
          <EmptyState
            illustration="search"
            title={t('moderation.terms.emptyTitle')}
            message={t('moderation.terms.emptyMessage')}
            action={addAction}
          />
        }
      />
      <TermFormSheet
        key={formKey}
        initialText={text}
        visible={openSheet === 'term'}
        onClose={closeSheet}
      />
      <SentenceCheckSheet visible={openSheet === 'sentence'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingBottom: 8 } });
