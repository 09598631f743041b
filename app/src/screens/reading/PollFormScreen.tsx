import { pollRoutes, TEXT_LIMITS, type PollInput } from '@derkenar/contract';
import { randomUUID } from 'expo-crypto';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { PollOptionFields } from '../../components/poll/PollOptionFields';
import { ChannelField } from '../../components/reading/ChannelField';
import { PillTabs } from '../../components/ui/PillTabs';
import { Switch } from '../../components/ui/Switch';
import { TextField } from '../../components/ui/TextField';
import { useAccount } from '../../context/AccountContext';
import { useFormExit } from '../../hooks/forms/useFormExit';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import type { RootStackScreenProps } from '../../navigation/types';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { pollKeys } from '../../services/cache/pollCache';
import { getServerTime } from '../../services/events/serverClock';
import {
  POLL_KINDS,
  pollFormSchema,
  type PollFormValues,
  type PollKind,
} from '../../services/reading/pollForm';
import { addDays } from '../../utils/dates';

const DEFAULT_OPEN_DAY_COUNT = 3;
const DEFAULT_CLOSING_HOUR = 21;

function getDefaultClosingTime(): string {
  const date = addDays(getServerTime(), DEFAULT_OPEN_DAY_COUNT);
  date.setHours(DEFAULT_CLOSING_HOUR, 0, 0, 0);
  return date.toISOString();
}

export function PollFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'PollForm'>): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { apiClient, queryClient } = useAccount();
  const { clubId, books = [] } = route.params;
  const [idempotencyKey] = useState(() => randomUUID());
  const getDefaultQuestion = (kind: PollKind): string =>
    kind === 'texts' ? '' : t(`poll.form.defaultQuestions.${kind}`);

  async function createPoll(input: PollInput): Promise<void> {
    await apiClient.call(pollRoutes.createPoll, {
      params: { id: clubId },
      body: { ...input, idempotencyKey },
    });
    refreshQueries(queryClient, [pollKeys.byClub(clubId)]);
    showSuccess(t('poll.form.created'));
    exitForm(() => navigation.popTo('ClubPolls', { clubId }));
  }

  const form = useSchemaForm<PollFormValues, PollInput>({
    schema: pollFormSchema,
    initialValues: {
      kind: 'books',
      question: getDefaultQuestion('books'),
      options: { books, dates: [], texts: ['', ''] },
      closesAt: null,
      channelId: null,
    },
    onSubmit: createPoll,
  });
  const exitForm = useFormExit(form.isDirty);
  const { values, selectValue } = form;

  function changeKind(kind: PollKind): void {
    if (values.question === getDefaultQuestion(values.kind)) {
      form.getTextFieldProps('question').onChangeText(getDefaultQuestion(kind));
    }
    selectValue('kind', kind);
  }

  return (
    <FormScreenLayout
      failedSubmitCount={form.failedSubmitCount}
      header={<ScreenHeader title={t('poll.form.title')} onCancel={navigation.goBack} />}
      footer={<FormFooter form={form} submitLabel={t('poll.form.submit')} />}
    >
      <PillTabs
        tabs={POLL_KINDS.map(value => ({ value, label: t(`poll.form.kinds.${value}`) }))}
        value={values.kind}
        onChange={changeKind}
      />
      <TextField
        {...form.getTextFieldProps('question')}
        label={t('poll.form.question')}
        characterLimit={TEXT_LIMITS.pollQuestion}
      />
      <PollOptionFields form={form} />
      <Switch
        icon={Timer}
        label={t('poll.form.hasClosingTime')}
        description={t('poll.form.hasClosingTimeHint')}
        checked={values.closesAt !== null}
        onChange={isChecked => selectValue('closesAt', isChecked ? getDefaultClosingTime() : null)}
      />
      {values.closesAt !== null && (
        <DateTimeField
          labels={t('poll.form.closesAt', { returnObjects: true })}
          value={values.closesAt}
          error={form.getError('closesAt')}
          onChange={date => selectValue('closesAt', date.toISOString())}
        />
      )}
      <ChannelField
        clubId={clubId}
        label={t('poll.form.channel')}
        value={values.channelId}
        onChange={channelId => selectValue('channelId', channelId)}
      />
    </FormScreenLayout>
  );
}
