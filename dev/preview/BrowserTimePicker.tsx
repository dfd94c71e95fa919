import type { TimePickerProps } from '../../src/services/types';
import { fontFamilies } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

/** The input is transparent, because its own text ignores the page's language and clock format. */
export function BrowserTimePicker({ label, time, formattedTime, onChange }: TimePickerProps) {
  const { colors } = useTheme();
  return (
    <span
      style={{
        position: 'relative',
        padding: '9px 14px',
        borderRadius: 12,
        background: colors.primaryTint,
        color: colors.primary,
        font: `16px ${fontFamilies.extraBold}`,
      }}
    >
      {formattedTime}
      <input
        type="time"
        aria-label={label}
        value={time}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', padding: 0, border: 0, opacity: 0 }}
      />
    </span>
  );
}
