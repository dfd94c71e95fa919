import { useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { getMonthStart } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { useI18n } from '../../hooks/useI18n';
import type { ColorName } from '../../theme/colors';
import { radius, sizes } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { MonthGrid } from '../shared/MonthGrid';

interface Props {
  startDate: LocalDate;
  endDate: LocalDate;
  minDate: LocalDate;
  /** Also true for later occurrences of a repeat, which are tinted as a preview. */
  isDateCovered: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
}

export function DateRangePicker({ startDate, endDate, minDate, isDateCovered, onSelect }: Props) {
  const styles = useStyles();
  const { formatDate } = useI18n();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(startDate < minDate ? endDate : startDate),
  );

  function renderDay(date: LocalDate) {
    const isSelected = date >= startDate && date <= endDate;
    const isDisabled = date < minDate;
    const unselectedColor: ColorName = isDisabled ? 'outline' : 'text';
    return (
      <Touchable
        role="checkbox"
        label={formatDate(date, 'weekdayDate')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          isDateCovered(date) && styles.coveredDay,
          isSelected && styles.selectedDay,
        ]}
      >
        <AppText
          variant={isDisabled ? 'body' : 'bodyStrong'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          isFixedSize
        >
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <MonthGrid
      monthStart={monthStart}
      minDate={minDate}
      onMonthChange={setMonthStart}
      renderDay={renderDay}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.input,
  },
  coveredDay: { backgroundColor: colors.primaryTint },
  selectedDay: { backgroundColor: colors.primary },
}));
