import { useState, type ReactElement } from 'react';

import { Button, ModalSheet, PressableField } from '../../../components';
import { formatCalendarDate, getToday, t } from '../../../i18n';
import { useAdapters } from '../../../services/AdaptersContext';

/** All dates are calendar dates in the format YYYY-MM-DD. */
type Props = {
  label: string;
  value: string | undefined;
  onChange: (date: string) => void;
  placeholder: string;
  minimumDate?: string;
  maximumDate?: string;
  hint?: string;
  error?: string;
};

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: Props): ReactElement {
  const { datePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(getToday);

  function openPicker(): void {
    const initialDate = value ?? getToday();
    if (datePicker.presentation === 'dialog') {
      datePicker.openDialog({ value: initialDate, minimumDate, maximumDate, onChange });
    } else {
      setDraftDate(initialDate);
      setIsOpen(true);
    }
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function confirmDate(): void {
    closePicker();
    onChange(draftDate);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="calendar"
        value={value && formatCalendarDate(value, 'full')}
        onPress={openPicker}
      />
      {datePicker.presentation === 'inline' && (
        <ModalSheet
          visible={isOpen}
          title={fieldProps.label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={confirmDate} />}
        >
          <datePicker.View
            value={draftDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onChange={setDraftDate}
          />
        </ModalSheet>
      )}
    </>
  );
}
