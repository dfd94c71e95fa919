import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Layout';
import { Section } from '../../components/common/Section';
import { Touchable } from '../../components/common/Touchable';
import { estimateWeeksToMastery } from '../../domain/mastery';
import { toggleValue } from '../../domain/records';
import { useI18n } from '../../hooks/useI18n';
import { radius, sizes } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';

interface Props {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: Props) {
  const styles = useStyles();
  const { t, orderedWeekdays, formatWeekday } = useI18n();
  const weekCount = estimateWeeksToMastery(weekdays);
  return (
    <Section
      label={t('mission.days')}
      error={weekdays.length === 0 ? t('inputError.noWeekday') : undefined}
      hint={
        weekCount === null
          ? t('mission.masteryImpossible')
          : t('mission.masteryEstimate', { count: weekCount })
      }
    >
      <Row gap="xs">
        {orderedWeekdays.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => onChange(toggleValue(weekdays, weekday).sort())}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                isFixedSize
              >
                {formatWeekday(weekday, 'weekdayNarrow')}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
