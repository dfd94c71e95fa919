import { useState } from 'react';

import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { findAbsence, getEditablePeriod, hasValidLength } from '../../domain/absences';
import { DAYS_PER_WEEK, shiftDate, toDayNumber, type LocalDate } from '../../domain/dates';
import { createAbsencePredicate } from '../../domain/daysOff';
import { absenceInputSchema } from '../../domain/inputs';
import { getReviewWindowStart } from '../../domain/reviewDates';
import { useChild, useFamilyData, useSelectedChild, useToday } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { ChildPicker } from '../shared/ChildPicker';
import { EditorScreen } from '../shared/EditorScreen';
import { useEditorForm } from '../shared/useEditorForm';
import { DateRangePicker } from './DateRangePicker';

export function AbsenceEditorScreen({ route }: ScreenProps<'AbsenceEditor'>) {
  const { absenceKey } = route.params;
  const { t, formatDateRange } = useI18n();
  const actions = useActions();
  const data = useFamilyData();
  const today = useToday();
  const selectedChild = useSelectedChild();
  const child = useChild(absenceKey?.childId) ?? selectedChild;
  const absence = absenceKey && findAbsence(data, absenceKey);
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);

  const initialPeriod = absence
    ? getEditablePeriod(absence, today)
    : { startDate: today, endDate: today, repeatsEveryTwoWeeks: false };
  const form = useEditorForm({
    schema: absenceInputSchema,
    initialValues: { ...initialPeriod, childIds: child ? [child.id] : [] },
    saveInput: (input) =>
      absenceKey ? actions.updateAbsence(absenceKey, input) : actions.addAbsence(input),
  });
  const { values, setField } = form;
  const minDate = getReviewWindowStart(today);
  const isStartLocked = !!absence && initialPeriod.startDate < minDate;
  const isDayCovered = createAbsencePredicate({ ...values, repeatEndDate: null });

  function startPeriod(startDate: LocalDate, isRepeating: boolean) {
    setField('startDate', startDate);
    setField('endDate', shiftDate(startDate, isRepeating ? DAYS_PER_WEEK - 1 : 0));
    setField('repeatsEveryTwoWeeks', isRepeating);
  }

  function selectDate(date: LocalDate) {
    const isEnd = isStartLocked || (isSelectingEnd && hasValidLength({ ...values, endDate: date }));
    if (isEnd) setField('endDate', date);
    else startPeriod(date, values.repeatsEveryTwoWeeks);
    setIsSelectingEnd(!isEnd);
  }

  const openHint = values.repeatsEveryTwoWeeks ? 'daysOff.repeatHint' : 'daysOff.pickHint';
  return (
    <EditorScreen
      form={form}
      title={t(absenceKey ? 'daysOff.editTitle' : 'daysOff.add')}
      subtitle={absenceKey && child && t('mission.forChild', { name: child.name })}
    >
      {!absenceKey && (
        <ChildPicker
          childIds={values.childIds}
          onChange={(childIds) => setField('childIds', childIds)}
        />
      )}
      {!isStartLocked && (
        <Section label={t('daysOff.repeat')}>
          <SegmentedControl
            label={t('daysOff.repeat')}
            options={[
              { value: false, title: t('daysOff.once') },
              { value: true, title: t('daysOff.everyOtherWeek') },
            ]}
            value={values.repeatsEveryTwoWeeks}
            onChange={(isRepeating) => startPeriod(values.startDate, isRepeating)}
          />
        </Section>
      )}
      <Section
        label={formatDateRange(values.startDate, values.endDate, today)}
        hint={t(isStartLocked || isSelectingEnd ? 'daysOff.pickEndHint' : openHint)}
      >
        <DateRangePicker
          startDate={values.startDate}
          endDate={values.endDate}
          minDate={minDate}
          isDateCovered={(date) => isDayCovered(toDayNumber(date))}
          onSelect={selectDate}
        />
      </Section>
    </EditorScreen>
  );
}
