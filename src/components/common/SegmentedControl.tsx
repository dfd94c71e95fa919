import { View } from 'react-native';

import { radius, shadows, sizes, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              isCentered
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.input, backgroundColor: colors.primaryTint },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.input,
  },
  selectedSegment: {
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
