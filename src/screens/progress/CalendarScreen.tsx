import { useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Chip, ChipScroller } from '../../components/common/Chip';
import { Column, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { EmojiTile } from '../../components/common/Tile';
import {
  clampDate,
  getCalendarMonth,
  getFirstDate,
  getMonthStart,
  listYears,
  type CalendarDay,
} from '../../domain/calendar';
import { isInReviewWindow } from '../../domain/reviewDates';
import { useFamilyData, useSelectedChild, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { BackButton } from '../shared/HeaderButtons';
import { MonthGrid } from '../shared/MonthGrid';
import { NoChildScreen } from '../shared/NoChildScreen';
import { useOpenReview } from '../shared/useOpenReview';
import { CalendarDayCell, useDaySummary } from './CalendarDayCell';
import { DayMark, getMarkState } from './DayMark';

function DayDetails({ childId, day }: { childId: string; day: CalendarDay }) {
  const { t, formatDate } = useI18n();
  const summarizeDay = useDaySummary();
  const openReview = useOpenReview();
  const today = useToday();
  return (
    <Section label={formatDate(day.date, 'weekdayDate')}>
      <Card>
        <AppText variant="cardTitle">{summarizeDay(day)}</AppText>
        {day.entries.map(({ mission, state }) => {
          const markState = getMarkState(state, day.date === today);
          return (
            <Row
              key={mission.id}
              accessible
              role="group"
              aria-label={`${mission.title}, ${t(`dayState.${markState}`)}`}
            >
              <EmojiTile emoji={mission.icon} size={36} />
              <Column isFlexible>
                <AppText>{mission.title}</AppText>
              </Column>
              <DayMark state={markState} isSquare />
            </Row>
          );
        })}
        {day.entries.length > 0 && isInReviewWindow(day.date, today) && (
          <Button
            title={t('calendar.reviewDay')}
            variant="secondary"
            size="small"
            onPress={() => openReview(childId, day.date)}
          />
        )}
      </Card>
    </Section>
  );
}

export function CalendarScreen() {
  const { t } = useI18n();
  const data = useFamilyData();
  const today = useToday();
  const child = useSelectedChild();
  const [requestedDate, setRequestedDate] = useState(today);
  if (!child) return <NoChildScreen title={t('calendar.title')} leading={<BackButton />} />;

  // Clamped on each render, because another child's history can start later.
  const firstDate = getFirstDate(data, child);
  const selectedDate = clampDate(requestedDate, getMonthStart(firstDate), today);
  const monthStart = getMonthStart(selectedDate);
  const days = getCalendarMonth(data, child, monthStart);
  const dayByDate = new Map(days.map((day) => [day.date, day]));
  const selectedDay = dayByDate.get(selectedDate);
  const years = listYears(firstDate, today);
  const doneCount = days.reduce((total, day) => total + day.doneCount, 0);

  function renderDay(date: string) {
    const day = dayByDate.get(date);
    return (
      day && (
        <CalendarDayCell
          day={day}
          isFuture={date > today}
          isSelected={date === selectedDate}
          onPress={() => setRequestedDate(date)}
        />
      )
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('calendar.title')}
          subtitle={t('calendar.summary', { count: doneCount })}
          leading={<BackButton />}
        >
          <ChildSwitcher />
        </ScreenHeader>
      }
    >
      {years.length > 2 && (
        <ChipScroller role="radiogroup" label={t('calendar.year')}>
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              title={year}
              isSelected={monthStart.startsWith(year)}
              onPress={() => setRequestedDate(`${year}${monthStart.slice(year.length)}`)}
            />
          ))}
        </ChipScroller>
      )}
      <MonthGrid
        monthStart={monthStart}
        minDate={firstDate}
        maxDate={today}
        onMonthChange={setRequestedDate}
        renderDay={renderDay}
      />
      {selectedDay && <DayDetails childId={child.id} day={selectedDay} />}
    </Screen>
  );
}
