import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { validatePhoneInput, type PhoneInput } from '../phoneInput';
import { PhoneField, type PhoneFieldProps } from './PhoneField';

type Props<Values extends FieldValues> = Omit<PhoneFieldProps, 'value' | 'onChange'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, PhoneInput>;
};

/** A react-hook-form field that requires a valid phone number. */
export function FormPhoneField<Values extends FieldValues>({
  control,
  name,
  error,
  ...fieldProps
}: Props<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: validatePhoneInput }}
      render={({ field, fieldState }) => (
        <PhoneField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message ?? error}
        />
      )}
    />
  );
}
