import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { getMonthStart, listMonthWeeks, shiftMonth } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { useI18n } from '../../hooks/useI18n';
import { capitalizeText } from '../../i18n/formatters';
import { sizes, spacing } from '../../theme/spacing';

interface Props {
  monthStart: LocalDate;
  minDate: LocalDate;
  maxDate?: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ monthStart, minDate, maxDate, onMonthChange, renderDay }: Props) {
  const { t, formatDate, formatWeekday, orderedWeekdays } = useI18n();

  function renderStepButton(monthCount: number, title: string, icon: IconName) {
    const targetMonth = shiftMonth(monthStart, monthCount);
    const isInRange =
      targetMonth >= getMonthStart(minDate) && (maxDate === undefined || targetMonth <= maxDate);
    if (!isInRange) return <View style={styles.spacer} />;
    return (
      <Button
        title={title}
        icon={icon}
        isIconOnly
        variant="secondary"
        onPress={() => onMonthChange(targetMonth)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        {renderStepButton(-1, t('calendar.previousMonth'), 'chevron-back')}
        <Column isFlexible>
          <AppText role="heading" variant="cardTitle" isCentered>
            {capitalizeText(formatDate(monthStart, 'month'))}
          </AppText>
        </Column>
        {renderStepButton(1, t('calendar.nextMonth'), 'chevron-forward')}
      </Row>
      <View aria-hidden style={styles.week}>
        {orderedWeekdays.map((weekday) => (
          <Column key={weekday} isFlexible>
            <AppText variant="smallStrong" color="textSecondary" isCentered isFixedSize>
              {formatWeekday(weekday, 'weekdayNarrow')}
            </AppText>
          </Column>
        ))}
      </View>
      <View>
        {listMonthWeeks(monthStart, orderedWeekdays).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, index) => (
              <Column key={date ?? index} isFlexible>
                {date !== null && renderDay(date)}
              </Column>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  week: { flexDirection: 'row' },
  spacer: { width: sizes.touchTarget, height: sizes.touchTarget },
});
