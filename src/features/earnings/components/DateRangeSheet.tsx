import { useState, type ReactElement } from 'react';

import { Button, ModalSheet } from '../../../components';
import { getToday, t } from '../../../i18n';
import { DateField } from '../../date/components/DateField';
import { getDateRangeError, type DateRange } from '../period';

type Props = {
  visible: boolean;
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
};

export function DateRangeSheet({ visible, initialRange, onApply, onClose }: Props): ReactElement {
  const [changes, setChanges] = useState<Partial<DateRange>>({});
  const range = { ...initialRange, ...changes };
  const error = getDateRangeError(range);

  function closeSheet(): void {
    setChanges({});
    onClose();
  }

  function applyRange(): void {
    onApply(range);
    closeSheet();
  }

  return (
    <ModalSheet
      visible={visible}
      title={t('earnings.range.title')}
      onClose={closeSheet}
      footer={
        <Button
          label={t('earnings.range.apply')}
          disabled={error !== undefined}
          onPress={applyRange}
        />
      }
    >
      {(['from', 'to'] as const).map((bound) => (
        <DateField
          key={bound}
          label={t(`earnings.range.${bound}`)}
          placeholder={t(`earnings.range.${bound}`)}
          value={range[bound]}
          maximumDate={getToday()}
          error={bound === 'to' ? error : undefined}
          onChange={(date) => setChanges({ ...changes, [bound]: date })}
        />
      ))}
    </ModalSheet>
  );
}
