import { TEXT_LIMITS } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClubFormValues } from '../../hooks/clubs/useClubForm';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { AttachedBook } from '../book/AttachedBook';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { CityField } from '../profile/CityField';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { Radio } from '../ui/Radio';
import { SelectField } from '../ui/SelectField';
import { Switch } from '../ui/Switch';
import { TextField } from '../ui/TextField';
import { ClubCover } from './ClubCover';

interface ClubFormFieldsProps {
  form: SchemaForm<ClubFormValues>;
  /** Selects the illustration that shows without a cover. */
  savedName?: string;
}

/** A club's fields, as children of a FormScreenLayout. */
export function ClubFormFields({ form, savedName = '' }: ClubFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, getError, getTextFieldProps, selectValue } = form;
  const [isBookPickerVisible, setIsBookPickerVisible] = useState(false);
  const picker = usePhotoPicker({ onPicked: ([photo = null]) => selectValue('cover', photo) });

  return (
    <>
      <View>
        <ClubCover
          club={{ name: savedName, coverUrl: values.cover?.uri ?? null }}
          style={styles.cover}
        />
        <Button
          label={t(values.cover ? 'clubs.form.changeCover' : 'clubs.form.addCover')}
          variant="secondary"
          size="small"
          icon={Camera}
          loading={picker.isProcessing}
          onPress={picker.openSheet}
          style={styles.coverButton}
        />
      </View>
      <TextField
        {...getTextFieldProps('name')}
        label={t('clubs.form.name')}
        characterLimit={TEXT_LIMITS.clubName}
        autoCapitalize="words"
      />
      <TextField
        {...getTextFieldProps('description')}
        label={t('clubs.form.description')}
        placeholder={t('clubs.form.descriptionPlaceholder')}
        characterLimit={TEXT_LIMITS.description}
        multiline
      />
      <CityField
        value={values.city}
        error={getError('city')}
        onChange={city => selectValue('city', city)}
      />
      <TextField
        {...getTextFieldProps('district')}
        label={t('clubs.form.district')}
        placeholder={t('clubs.form.districtPlaceholder')}
        autoCapitalize="words"
      />
      {values.currentBook ? (
        <FieldFrame label={t('clubs.form.book')}>
          <AttachedBook
            book={values.currentBook}
            trailing={
              <IconButton
                icon={X}
                tone="secondary"
                label={t('composer.book.remove')}
                onPress={() => selectValue('currentBook', null)}
              />
            }
          />
        </FieldFrame>
      ) : (
        <SelectField
          label={t('clubs.form.book')}
          placeholder={t('clubs.form.bookPlaceholder')}
          icon={BookOpen}

          onPress={() => setIsBookPickerVisible(true)}
        />
      )}
      <ListGroup role="radiogroup" title={t('clubs.form.joinMode')}>
        {(['approval', 'open'] as const).map(joinMode => (
          <Radio
            key={joinMode}
            label={t(`clubs.joinModes.${joinMode}.label`)}
            description={t(`clubs.joinModes.${joinMode}.description`)}
            checked={values.joinMode === joinMode}
            onPress={() => selectValue('joinMode', joinMode)}
          />
        ))}
      </ListGroup>
      {(values.joinMode === 'approval' || !!getError('joinQuestion')) && (
        <TextField
          {...getTextFieldProps('joinQuestion')}
          label={t('clubs.form.joinQuestion')}
          placeholder={t('clubs.form.joinQuestionPlaceholder')}
          characterLimit={TEXT_LIMITS.joinQuestion}
        />
      )}
      <ListGroup>
        <Switch
          icon={Video}
          label={t('clubs.form.meetsOnline')}
          checked={values.meetsOnline}
          onChange={meetsOnline => selectValue('meetsOnline', meetsOnline)}
        />
        <Switch
          icon={EyeOff}
          label={t('clubs.form.unlisted')}
          description={t('clubs.form.unlistedHint')}
          checked={!values.isListed}
          onChange={isUnlisted => selectValue('isListed', !isUnlisted)}
        />
      </ListGroup>
      <PhotoSourceSheet
        picker={picker}
        onRemove={values.cover ? () => selectValue('cover', null) : undefined}
      />
      <BookPickerSheet
        visible={isBookPickerVisible}
        onClose={() => setIsBookPickerVisible(false)}
        onSelect={book => selectValue('currentBook', book)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { height: 168, borderRadius: 24 },
  coverButton: { position: 'absolute', right: 12, bottom: 8 },
});
