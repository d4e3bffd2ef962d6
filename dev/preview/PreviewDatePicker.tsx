import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/adapters';
import { radii, spacing, typography, useTheme } from '../../src/theme';

export function PreviewDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      required
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.card,
        outlineColor: colors.accent,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: typography.section.fontFamily,
        fontSize: typography.section.fontSize,
      }}
    />
  );
}
