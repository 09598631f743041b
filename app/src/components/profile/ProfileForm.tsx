import { HANDLE_MAX_LENGTH, HANDLE_MIN_LENGTH, TEXT_LIMITS } from '@derkenar/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { ProfileFormValues } from '../../hooks/auth/useProfileForm';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { TextField } from '../ui/TextField';
import { AgeBandField } from './AgeBandField';
import { AvatarField } from './AvatarField';
import { CityField } from './CityField';

interface ProfileFormProps {
  form: SchemaForm<ProfileFormValues>;
  /** `edit` adds the bio. */
  mode: 'setup' | 'edit';
}

/** The profile's fields, as children of a FormScreenLayout. */
export function ProfileForm({ form, mode }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { values, getError, getTextFieldProps, selectValue } = form;
  const handleInputRef = useRef<TextInput>(null);
  const startsPrivate = mode === 'setup' && values.ageBand === '15_17';
  return (
    <>
      <AvatarField
        name={values.displayName}
        value={values.avatar}
        onChange={avatar => selectValue('avatar', avatar)}
      />
      <TextField
        {...getTextFieldProps('displayName')}
        label={t('auth.profile.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleInputRef.current?.focus()}
      />
      <TextField
        {...getTextFieldProps('handle')}
        ref={handleInputRef}
        label={t('auth.profile.handle')}
        hint={t('auth.profile.handleHint', { min: HANDLE_MIN_LENGTH, max: HANDLE_MAX_LENGTH })}
        icon={AtSign}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {mode === 'edit' && (
        <TextField
          {...getTextFieldProps('bio')}
          label={t('auth.profile.bio')}
          placeholder={t('auth.profile.bioPlaceholder')}
          characterLimit={TEXT_LIMITS.bio}
          multiline
        />
      )}
      <CityField
        value={values.city}
        error={getError('city')}
        onChange={city => selectValue('city', city)}
      />
      <AgeBandField
        value={values.ageBand}
        hint={t(startsPrivate ? 'auth.profile.teenHint' : 'auth.profile.ageBandHint')}
        error={getError('ageBand')}
        onChange={ageBand => selectValue('ageBand', ageBand)}
      />
    </>
  );
}
