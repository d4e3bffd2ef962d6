import type { ReactElement } from 'react';
import {
  Controller,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { t } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

/** A react-hook-form validator that rejects empty and whitespace-only text. */
export function requireText(text: string): true | string {
  return text.trim() !== '' || t('common.required');
}

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  error,
  ...fieldProps
}: Props<Values, Name>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? error}
        />
      )}
    />
  );
}
