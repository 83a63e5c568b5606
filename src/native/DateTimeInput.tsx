import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {Platform, StyleSheet} from 'react-native';
import {Button} from '../components/ui/Button';
import type {DateTimeInputProps} from '../services/platform/device';
import {colors, TAP_TARGET} from '../styles/tokens';

function CombinedPicker({label, value, onChange}: DateTimeInputProps) {
  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
      accessibilityLabel={label}
      value={value}
      onValueChange={(_event, moment) => onChange(moment)}
      style={styles.picker}
    />
  );
}

function DateThenTimeDialogs({label, value, onChange}: DateTimeInputProps) {
  const askTime = (day: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, moment) => onChange(moment),
    });
  const askDate = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, day) => askTime(day),
    });
  const shown = format(value, "EEE, MMM d 'at' h:mm a");
  return (
    <Button
      kind="secondary"
      label={shown}
      spokenLabel={`${label}, ${shown}`}
      onPress={askDate}
    />
  );
}

// Android has no picker for a date and a time together.
export const DateTimeInput =
  Platform.OS === 'ios' ? CombinedPicker : DateThenTimeDialogs;

const styles = StyleSheet.create({
  picker: {alignSelf: 'flex-start', minHeight: TAP_TARGET},
});
