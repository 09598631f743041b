import { goalInputSchema, MAX_GOAL_BOOK_COUNT, type Statistics } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoalMutation } from '../../hooks/statistics/useStatistics';
import { parseWholeNumber } from '../../services/reading/progressInput';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

type GoalSheetProps = Pick<Statistics, 'year' | 'goalBookCount'> &
  Pick<SheetProps, 'visible' | 'onClose'>;

export function GoalSheet({ year, goalBookCount, ...sheetProps }: GoalSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useGoalMutation();
  const [draft, setDraft] = useState<{ text: string; isRefused?: boolean }>();
  const text = draft?.text ?? String(goalBookCount ?? '');

  function saveGoal(bookCount: number | null): void {
    mutation.mutate({ year, bookCount }, { onSuccess: () => setDraft(undefined) });
    sheetProps.onClose();
  }

  function submitGoal(): void {
    const { data } = goalInputSchema.safeParse({ bookCount: parseWholeNumber(text) });
    if (data) saveGoal(data.bookCount);
    else setDraft({ text, isRefused: true });
  }

  return (
    <Sheet {...sheetProps} title={t('statistics.goal.title', { year })}>
      <View style={styles.form}>
        <TextField
          autoFocus
          selectTextOnFocus
          inputMode="numeric"
          label={t('statistics.goal.field')}
          value={text}
          error={
            draft?.isRefused
              ? t('statistics.goal.invalid', { max: MAX_GOAL_BOOK_COUNT })
              : undefined
          }
          onChangeText={value => setDraft({ text: value })}
          onSubmitEditing={submitGoal}
        />
        <Button size="large" label={t('common.save')} onPress={submitGoal} />
        {goalBookCount !== null && (
          <Button
            variant="plain"
            label={t('statistics.goal.remove')}
            onPress={() => saveGoal(null)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
