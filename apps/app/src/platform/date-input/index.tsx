import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { PickerField } from '@/ui/field';
import { useScheme } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';
import type { DateInputProps } from './types';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateInput({ mode, value, onChange, label, invalid }: DateInputProps): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  // Only the figures matter. They are put on a day and hour at which no zone changes its clocks.
  const shown = DateTime.fromISO(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`);
  const picker = {
    mode,
    value: shown.toJSDate(),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(DateTime.fromJSDate(picked).toFormat(PATTERNS[mode], { locale: 'en-US' })),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={scheme}
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start', minHeight: 48 }}
      />
    );
  }
  return (
    <PickerField
      label={label}
      value={mode === 'date' ? format.date(shown) : format.clock(shown)}
      icon={mode === 'date' ? 'calendar' : 'clock-outline'}
      invalid={invalid}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: format.region.clock24 })}
    />
  );
}
