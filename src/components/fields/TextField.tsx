import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InputBox label={label} isInvalid={Boolean(error)} {...inputProps} />
    </FieldFrame>
  );
}
