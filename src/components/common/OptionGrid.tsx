import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, sizes } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Emoji } from './Emoji';
import { Section } from './Section';
import { Touchable } from './Touchable';

const CELL_PADDING = 3;

interface Props {
  label: string;
  options: { value: string; label: string; content: ReactNode }[];
  value: string;
  onChange: (value: string) => void;
  columnCount: number;
}

export function OptionGrid({ label, options, value, onChange, columnCount }: Props) {
  const styles = useStyles();
  // Rounded down, because six widths of 16.6667% can exceed the row and wrap early.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.option, option.value === value && styles.selected]}>
              {option.content}
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

export function EmojiPicker({
  emojis,
  ...gridProps
}: Pick<Props, 'label' | 'value' | 'onChange'> & { emojis: string[] }) {
  // Screen readers name an emoji in the user's language, so it is its own label.
  const options = emojis.map((emoji) => ({
    value: emoji,
    label: emoji,
    content: <Emoji emoji={emoji} size={27} />,
  }));
  return <OptionGrid options={options} columnCount={6} {...gridProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    height: sizes.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
