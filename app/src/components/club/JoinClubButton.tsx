import { createTextSchema, TEXT_LIMITS, type Club, type JoinInput } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useJoinClubMutation } from '../../hooks/clubs/useClubMutations';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { useToast } from '../../hooks/ui/useToast';
import { FormSheet } from '../forms/FormSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const answerSchema = z.object({ answer: createTextSchema('joinAnswer', { isRequired: false }) });

interface JoinClubButtonProps {
  club: Club;
  inviteToken?: string;
  /** For a card in a list. */
  isCompact?: boolean;
}

/** Joins a club, or asks to, after the club's join question if it has one. */
export function JoinClubButton({
  club,
  inviteToken,
  isCompact,
}: JoinClubButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  const mutation = useJoinClubMutation(club.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const needsApproval = club.joinMode === 'approval' && !inviteToken;
  const label = t(needsApproval ? 'clubs.join.request' : 'clubs.join.join');

  async function joinClub(input: JoinInput): Promise<void> {
    const { state } = await mutation.mutateAsync(input);
    setIsSheetVisible(false);
    showSuccess(t(state === 'active' ? 'clubs.join.joined' : 'clubs.join.requested'));
  }

  const form = useSchemaForm({
    schema: answerSchema,
    initialValues: { answer: '' },
    onSubmit: joinClub,
  });

  function handlePress(): void {
    if (needsApproval && club.joinQuestion) setIsSheetVisible(true);
    else joinClub({ inviteToken }).catch(showError);
  }

  return (
    <>
      <Button
        label={label}
        aria-label={isCompact ? t('common.labelWithValue', { label, value: club.name }) : label}
        size={isCompact ? 'small' : 'large'}
        variant={isCompact && needsApproval ? 'tonal' : 'primary'}
        loading={mutation.isPending}
        onPress={handlePress}
      />
      <FormSheet
        title={t('clubs.join.sheetTitle')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        form={form}
        submitLabel={label}
      >
        <Text variant="quote">{club.joinQuestion}</Text>
        <TextField
          {...form.getTextFieldProps('answer')}
          label={t('clubs.join.answer')}
          hint={t('clubs.join.answerHint')}
          characterLimit={TEXT_LIMITS.joinAnswer}
          multiline
        />
      </FormSheet>
    </>
  );
}
