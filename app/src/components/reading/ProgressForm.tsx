import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShelfTarget } from '../../hooks/shelves/useShelfEditor';
import {
  formatProgress,
  parseProgress,
  PROGRESS_UNITS,
  type ProgressUnit,
} from '../../services/reading/progressInput';
import { Button } from '../ui/Button';
import { PillTabs } from '../ui/PillTabs';
import { TextField } from '../ui/TextField';
import { ProgressSummary } from './ProgressSummary';

interface ProgressFormProps extends ShelfTarget {
  preferredUnit: ProgressUnit;
  onUnitChange: (unit: ProgressUnit) => void;
  onSave: (page: number) => void;
  onFinish: () => void;
}

/** Takes a page or, for an edition with a page count, a percentage. */
export function ProgressForm({
  book,
  entry,
  preferredUnit,
  onUnitChange,
  onSave,
  onFinish,
}: ProgressFormProps): ReactElement {
  const { t } = useTranslation();
  const { pageCount } = book;
  const unit = pageCount ? preferredUnit : 'page';
  // Converting to a percentage rounds, so the exact page is kept until the reader types.
  const [exactPage, setExactPage] = useState(entry?.currentPage ?? 0);
  const [text, setText] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = text === undefined ? undefined : parseProgress(text, unit, pageCount);
  const page = parsed?.page ?? exactPage;
  const error = text !== '' || isSubmitted ? parsed?.error : undefined;

  function changeUnit(nextUnit: ProgressUnit): void {
    setExactPage(page);
    setText(undefined);
    onUnitChange(nextUnit);
  }

  function submitPage(): void {
    setIsSubmitted(true);
    if (!parsed?.error) onSave(page);
  }

  return (
    <>
      {pageCount ? (
        <PillTabs
          tabs={PROGRESS_UNITS.map(value => ({
            value,
            label: t(`reading.progress.units.${value}`),
          }))}
          value={unit}
          onChange={changeUnit}
        />
      ) : null}
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        returnKeyType="done"
        label={t(`reading.progress.fields.${unit}`)}
        value={text ?? formatProgress(exactPage, unit, pageCount)}
        error={error && t(`reading.progress.errors.${error}`, { pageCount: pageCount ?? 0 })}
        onChangeText={setText}
        onSubmitEditing={submitPage}
      />
      {pageCount ? <ProgressSummary page={page} pageCount={pageCount} /> : null}
      <Button size="large" label={t('common.save')} onPress={submitPage} />
      {entry?.shelf !== 'read' && (
        <Button
          variant="plain"
          icon={CircleCheck}
          label={t('reading.finish.offer')}
          onPress={onFinish}
        />
      )}
    </>
  );
}
