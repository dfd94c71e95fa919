import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import type { LocalDate } from '../../domain/dates';
import { isDateOff } from '../../domain/daysOff';
import { isReviewed, listReviewDates } from '../../domain/reviewDates';
import type { Child } from '../../domain/schemas';
import { useFamilyData, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { radius, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';

interface Props {
  child: Child;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function ReviewDatePicker({ child, selectedDate, onSelect }: Props) {
  const styles = useStyles();
  const { t, formatDate } = useI18n();
  const data = useFamilyData();
  const today = useToday();

  return (
    <Row gap="xs" role="radiogroup" aria-label={t('review.dates')}>
      {listReviewDates(today).map((date) => {
        const isSelected = date === selectedDate;
        const isDayOff = isDateOff(child, date);
        const hasReview = isReviewed(data, child.id, date);
        const color = isSelected ? 'onBright' : 'onSky';
        const markColor = isSelected ? 'onBright' : 'onSkyAccent';
        const labelParts = [
          formatDate(date, 'weekdayDate'),
          isDayOff && t('dayState.dayOff'),
          hasReview && t('review.reviewed'),
        ];
        return (
          <Touchable
            key={date}
            role="radio"
            label={labelParts.filter(Boolean).join(', ')}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="small" color={color} numberOfLines={1} allowFontScaling={false}>
              {date === today ? t('review.todayShort') : formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText variant="cardTitle" color={color} isFixedSize>
              {formatDate(date, 'dayOfMonth')}
            </AppText>
            <View style={styles.mark}>
              {isDayOff && <Icon name="moon" size={10} color={markColor} />}
              {hasReview && !isDayOff && <Icon name="ellipse" size={7} color={markColor} />}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.skyOverlay,
  },
  selectedDay: { backgroundColor: colors.onSky },
  mark: { height: 11, justifyContent: 'center' },
}));
