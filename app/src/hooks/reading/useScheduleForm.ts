import {
  clubReadingRoutes,
  formatFieldErrors,
  getFieldErrors,
  proposeSchedule,
  type ScheduleInput,
} from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../context/AccountContext';
import { usePreferences } from '../../context/PreferencesContext';
import { readingKeys } from '../../services/cache/readingCache';
import { parseWholeNumber } from '../../services/reading/progressInput';
import {
  scheduleFormSchema,
  toSectionValues,
  type ScheduleFormParams,
  type ScheduleFormValues,
  type SectionValues,
} from '../../services/reading/scheduleForm';
import { addDays, toCalendarDate } from '../../utils/dates';
import { useServerClock } from '../events/useServerClock';
import { useFormExit } from '../forms/useFormExit';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

const DEFAULT_DAY_COUNT = 28;

interface ScheduleForm extends SchemaForm<ScheduleFormValues> {
  today: string;
  finishDate: string;
  /** Messages by dotted path, such as `sections.1.firstPage`. */
  errors: Record<string, string>;
  /** Replaces the sections with even ones, by default one for each week. */
  proposeSections: (finishDate: string, sectionCount?: number) => void;
  changeSection: (index: number, name: keyof SectionValues, value: string) => void;
  removeSchedule: () => Promise<void>;
}

export function useScheduleForm({
  clubId,
  pageCount,
  sections,
  channelId,
}: ScheduleFormParams): ScheduleForm {
  const { apiClient, queryClient } = useAccount();
  const { locale } = usePreferences();
  const navigation = useNavigation();
  const today = useServerClock(nowMs => toCalendarDate(new Date(nowMs)));
  const defaultFinishDate = useServerClock(nowMs =>
    toCalendarDate(addDays(nowMs, DEFAULT_DAY_COUNT)),
  );

  function buildSections(
    lastPage: number | null,
    finishDate: string,
    sectionCount?: number,
  ): SectionValues[] {
    if (!lastPage) return [{ firstPage: '1', lastPage: '', dueOn: finishDate }];
    return proposeSchedule({ pageCount: lastPage, startDate: today, finishDate, sectionCount }).map(
      toSectionValues,
    );
  }

  async function saveSchedule(body: ScheduleInput): Promise<void> {
    const reading = await apiClient.call(clubReadingRoutes.saveSchedule, {
      params: { id: clubId },
      body,
    });
    queryClient.setQueryData(readingKeys.club(clubId), reading);
    exitForm(navigation.goBack);
  }

  const form = useSchemaForm<ScheduleFormValues, ScheduleInput>({
    schema: scheduleFormSchema,
    initialValues: {
      sections:
        sections.length > 0
          ? sections.map(toSectionValues)
          : buildSections(pageCount, defaultFinishDate),
      channelId,
      pageCount,
    },
    onSubmit: saveSchedule,
  });
  const exitForm = useFormExit(form.isDirty);
  const { values, selectValue } = form;
  const lastSection = values.sections.at(-1);
  const { error } = scheduleFormSchema.safeParse(values);

  return {
    ...form,
    today,
    finishDate: lastSection?.dueOn ?? defaultFinishDate,
    errors: error ? formatFieldErrors(getFieldErrors(error), locale) : {},
    proposeSections: (finishDate, sectionCount) =>
      selectValue(
        'sections',
        buildSections(
          pageCount ?? parseWholeNumber(lastSection?.lastPage ?? ''),
          finishDate,
          sectionCount,
        ),
      ),
    changeSection: (changedIndex, name, value) => {
      const nextPage = name === 'lastPage' ? parseWholeNumber(value) + 1 : NaN;
      selectValue(
        'sections',
        values.sections.map((section, index) => {
          if (index === changedIndex) return { ...section, [name]: value };
          // The next section starts after the changed one.
          return index === changedIndex + 1 && nextPage
            ? { ...section, firstPage: String(nextPage) }
            : section;
        }),
      );
    },
    removeSchedule: () => saveSchedule({ sections: [] }),
  };
}
