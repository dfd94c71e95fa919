import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import { Button } from '../../components/common/Button';
import { parseTimeOfDay } from '../../domain/dates';
import type { TimePickerProps } from '../types';

/** An inline control on iOS, which follows the clock format itself, and a dialog on Android. */
export function NativeTimePicker({
  label,
  time,
  formattedTime,
  uses24HourClock,
  onChange,
}: TimePickerProps) {
  const pickerProps = {
    mode: 'time',
    value: parseTimeOfDay(time),
    onValueChange: (_event: unknown, value: Date) => onChange(format(value, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
  }
  return (
    <Button
      title={formattedTime}
      label={`${label}, ${formattedTime}`}
      variant="secondary"
      size="small"
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
    />
  );
}
