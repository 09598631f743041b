import { addDays } from '../../utils/dates';
import { DateTimeField } from '../forms/DateTimeField';
import { Text } from '../ui/Text';
import { MAX_POLL_OPTIONS, TEXT_LIMITS } from '@derkenar/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { getDefaultValues } from '../../services/events/eventForm';
import { getServerTime } from '../../services/events/serverClock';
import type { PollFormValues } from '../../services/reading/pollForm';
import { AttachedBook } from '../book/AttachedBook';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

function replaceValue(values: string[], changedIndex: number, newValue: string): string[] {
  return values.map((value, index) => (index === changedIndex ? newValue : value));
}

/** The books, dates or texts of a new poll, by its kind. */
export function PollOptionFields({ form }: { form: SchemaForm<PollFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { kind, options } = form.values;
  const { books, dates, texts } = options;

  function changeOptions(change: Partial<typeof options>): void {
    form.selectValue('options', { ...options, ...change });
  }

  function addOption(): void {
    if (kind === 'books') return setIsPickerVisible(true);
    if (kind === 'texts') return changeOptions({ texts: [...texts, ''] });
    const lastDate = dates.at(-1);
    const date = lastDate
      ? addDays(lastDate, 1).toISOString()
      : getDefaultValues(getServerTime()).times.startsAt;
    changeOptions({ dates: [...dates, date] });
  }

  function renderRemoveButton(removedIndex: number): ReactElement {
    return (
      <IconButton
        icon={X}
        tone="secondary"
        label={t('poll.form.removeOption', { number: removedIndex + 1 })}
        onPress={() =>
          changeOptions({
            [kind]: options[kind].filter((_option, index) => index !== removedIndex),
          })
        }
        style={[styles.removeButton, kind === 'dates' && styles.dateButton]}
      />
    );
  }

  return (
    <View style={styles.fields}>
      <Text role="heading" variant="subheading">
        {t('poll.form.options')}
      </Text>
      {kind === 'books' &&
        books.map((book, index) => (
          <AttachedBook key={book.id} book={book} trailing={renderRemoveButton(index)} />
        ))}
      {kind === 'dates' &&
        dates.map((date, index) => (
          <View key={index} style={styles.dateRow}>
            <View style={styles.date}>
              <DateTimeField
                labels={t('poll.form.option', { number: index + 1, returnObjects: true })}
                value={date}
                onChange={value =>
                  changeOptions({ dates: replaceValue(dates, index, value.toISOString()) })
                }
              />
            </View>
            {renderRemoveButton(index)}
          </View>
        ))}
      {kind === 'texts' &&
        texts.map((text, index) => (
          <TextField
            key={index}
            label={t('poll.form.option.label', { number: index + 1 })}
            characterLimit={TEXT_LIMITS.pollOption}
            value={text}
            onChangeText={value => changeOptions({ texts: replaceValue(texts, index, value) })}
            trailing={renderRemoveButton(index)}
          />
        ))}
      <FieldError message={form.errorSummary && form.getError('options')} />
      {options[kind].length < MAX_POLL_OPTIONS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t(`poll.form.add.${kind}`)}
          onPress={addOption}
        />
      )}
      <BookPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={book =>
          changeOptions({ books: [...books.filter(({ id }) => id !== book.id), book] })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  dateRow: { flexDirection: 'row', alignItems: 'flex-end' },
  date: { flex: 1 },
  removeButton: { marginRight: -10 },
  dateButton: { marginBottom: 4 },
});
