import type { TimePickerProps } from '../../src/services/types';
import { fontFamilies } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

export function BrowserTimePicker({ label, time, onChange }: TimePickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: 40,
        padding: '0 10px',
        border: 0,
        borderRadius: 12,
        background: colors.primaryTint,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${fontFamilies.bold}`,
      }}
    />
  );
}
