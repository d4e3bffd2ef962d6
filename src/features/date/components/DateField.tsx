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
    setDraftDate(value ?? getToday());
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function confirmDate(date: string): void {
    closePicker();
    onChange(date);
  }

  const pickerProps = { value: draftDate, minimumDate, maximumDate, onDismiss: closePicker };
  return (
    <>
      <PressableField
        {...fieldProps}
        icon="calendar"
        value={value && formatCalendarDate(value, 'full')}
        onPress={openPicker}
      />
      {datePicker.presentation === 'dialog' ? (
        isOpen && <datePicker.View {...pickerProps} onChange={confirmDate} />
      ) : (
        <ModalSheet
          visible={isOpen}
          title={fieldProps.label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={() => confirmDate(draftDate)} />}
        >
          <datePicker.View {...pickerProps} onChange={setDraftDate} />
        </ModalSheet>
      )}
    </>
  );
}
