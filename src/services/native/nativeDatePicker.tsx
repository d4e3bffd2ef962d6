import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getActiveLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import type { DatePickerAdapter, DatePickerProps } from '../adapters';

const isInline = Platform.OS === 'ios';

// The picker shows instants in the device's time zone, so both conversions use that zone, not UTC.
function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      locale={getActiveLanguage()}
      accentColor={colors.accent}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      onValueChange={(_event, date) => onChange(format(date, 'yyyy-MM-dd'))}
      onDismiss={onDismiss}
      style={styles.picker}
    />
  );
}

export const nativeDatePicker: DatePickerAdapter = {
  presentation: isInline ? 'inline' : 'dialog',
  View: NativeDatePicker,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
