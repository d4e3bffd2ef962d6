import { useState, type ReactElement } from 'react';

import { FilterChips } from '../../../components';
import { formatDateRange, t } from '../../../i18n';
import { getDateRange, type Period, type PeriodPreset } from '../period';
import { DateRangeSheet } from './DateRangeSheet';

const PRESETS: PeriodPreset[] = ['today', 'week', 'month'];

type Props = { period: Period; onChange: (period: Period) => void };

export function PeriodFilter({ period, onChange }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isPreset = typeof period === 'string';
  const customLabel = isPreset
    ? t('earnings.period.custom')
    : formatDateRange(period.from, period.to);

  return (
    <>
      <FilterChips<PeriodPreset | 'custom'>
        label={t('earnings.period.label')}
        options={[
          ...PRESETS.map((value) => ({ value, label: t(`earnings.period.${value}`) })),
          { value: 'custom', label: customLabel },
        ]}
        value={isPreset ? period : 'custom'}
        onChange={(value) => (value === 'custom' ? setIsSheetVisible(true) : onChange(value))}
      />
      <DateRangeSheet
        visible={isSheetVisible}
        initialRange={getDateRange(period)}
        onApply={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
