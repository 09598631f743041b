import { EVENT_MODES, TEXT_LIMITS } from '@derkenar/contract';
import BookPlus from 'lucide-react-native/icons/book-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import { useServerClock } from '../../hooks/events/useServerClock';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { moveEvent, type EventFormValues } from '../../services/events/eventForm';
import { AttachedBook } from '../book/AttachedBook';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { DateTimeField } from '../forms/DateTimeField';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { PillTabs } from '../ui/PillTabs';
import { TextField } from '../ui/TextField';

interface EventFieldsProps {
  clubId: string;
  form: SchemaForm<EventFormValues>;
}

export function EventFields({ clubId, form }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isBookPickerOpen, setIsBookPickerOpen] = useState(false);
  const { mode, times, book, isPlaceShown } = form.values;
  const isOpenClub = useClubQuery(clubId).data?.joinMode === 'open';
  const isPast = useServerClock(nowMs => Date.parse(times.endsAt) <= nowMs);
  return (
    <>
      <TextField
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        {...form.getTextFieldProps('title')}
      />
      <FieldFrame
        label={t('events.form.mode')}
        hint={mode === 'online' ? t('events.form.onlineHint') : undefined}
      >
        <PillTabs
          tabs={EVENT_MODES.map(value => ({ value, label: t(`events.modes.${value}`) }))}
          value={mode}
          onChange={value => {
            form.selectValue('mode', value);
            form.selectValue('isPlaceShown', value === 'in_person');
          }}
        />
      </FieldFrame>
      {isPlaceShown && (
        <TextField
          icon={MapPin}
          label={t('events.form.place')}
          placeholder={t('events.form.placePlaceholder')}
          hint={t(isOpenClub ? 'events.form.openPlaceHint' : 'events.form.placeHint')}
          {...form.getTextFieldProps('place')}
        />
      )}
      <DateTimeField
        labels={t('events.form.startsAt', { returnObjects: true })}
        value={times.startsAt}
        onChange={start => form.selectValue('times', moveEvent(times, start))}
      />
      <DateTimeField
        labels={t('events.form.endsAt', { returnObjects: true })}
        value={times.endsAt}
        error={form.getError('times')}
        hint={isPast ? t('events.form.pastHint') : undefined}
        onChange={end => form.selectValue('times', { ...times, endsAt: end.toISOString() })}
      />
      <TextField
        multiline
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        characterLimit={TEXT_LIMITS.description}
        {...form.getTextFieldProps('description')}
      />
      {book ? (
        <AttachedBook
          book={book}
          trailing={
            <IconButton
              icon={X}
              tone="secondary"
              label={t('events.form.removeBook')}
              onPress={() => form.selectValue('book', null)}
            />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon={BookPlus}
          label={t('events.form.addBook')}
          onPress={() => setIsBookPickerOpen(true)}
        />
      )}
      <BookPickerSheet
        visible={isBookPickerOpen}
        onClose={() => setIsBookPickerOpen(false)}
        onSelect={selectedBook => form.selectValue('book', selectedBook)}
      />
    </>
  );
}
