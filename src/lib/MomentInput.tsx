/** The system's date or time picker: inline on iOS, a dialog behind a button on Android. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from 'react-native-paper';

import { atUtcTime, dayOf, noonOf } from '@/domain/days';
import { clockTime, longDay } from '@/i18n/dates';
import { palette, space } from '@/theme/tokens';

export interface MomentInputProps {
  mode: 'date' | 'time';
  name: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  /** The user has confirmed this value, with Enter or a dialog's OK. */
  onSubmit: (value: string) => void;
}

const MODES = {
  date: {
    toDate: noonOf,
    fromDate: dayOf,
    describe: longDay,
    display: 'inline',
    timeZoneName: undefined,
  },
  time: {
    toDate: atUtcTime,
    fromDate: (date: Date) => date.toISOString().slice(11, 16),
    describe: clockTime,
    display: 'spinner',
    timeZoneName: 'UTC',
  },
} as const;

export function MomentInput({ mode, name, value, onChange, onSubmit }: MomentInputProps) {
  const { toDate, fromDate, describe, display, timeZoneName } = MODES[mode];

  if (Platform.OS === 'android') {
    const open = () =>
      DateTimePickerAndroid.open({
        mode,
        timeZoneName,
        value: toDate(value),
        onValueChange: (_, date) => onSubmit(fromDate(date)),
      });
    return (
      <Button
        mode="outlined"
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        accessibilityLabel={`${name}, ${describe(value)}`}
        contentStyle={{ paddingVertical: space.xs }}
        onPress={open}
      >
        {describe(value)}
      </Button>
    );
  }

  return (
    <DateTimePicker
      mode={mode}
      display={display}
      timeZoneName={timeZoneName}
      themeVariant="dark"
      accentColor={palette.accent}
      accessibilityLabel={name}
      style={{ alignSelf: 'center' }}
      value={toDate(value)}
      onValueChange={(_, date) => onChange(fromDate(date))}
    />
  );
}
