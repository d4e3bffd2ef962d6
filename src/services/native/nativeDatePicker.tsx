import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getActiveLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import type { DatePickerAdapter, DatePickerProps } from '../adapters';

type SharedProps = Pick<
  AndroidNativeProps,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

// The picker shows instants in the device's time zone, so both conversions use that zone, not UTC.
function toSharedProps({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): SharedProps {
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event, date) => onChange(format(date, 'yyyy-MM-dd')),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      {...toSharedProps(props)}
      mode="date"
      display="inline"
      locale={getActiveLanguage()}
      accentColor={colors.accent}
      style={styles.picker}
    />
  );
}

// On Android the component resets the open dialog to `value` whenever its parent renders.
function openDialog(props: DatePickerProps): void {
  DateTimePickerAndroid.open({ ...toSharedProps(props), mode: 'date' });
}

export const nativeDatePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', View: InlineDatePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
