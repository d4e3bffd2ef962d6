import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { FormTextField, Icon, type TextFieldProps } from '../../../components';
import { t } from '../../../i18n';
import { validateEmail } from '../identifier';

type Props<Values extends FieldValues> = Pick<TextFieldProps, 'hint' | 'onSubmitEditing'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  validate?: (text: string) => true | string;
};

export function FormEmailField<Values extends FieldValues>({
  validate = validateEmail,
  ...fieldProps
}: Props<Values>): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      rules={{ validate }}
      label={t('auth.fields.email')}
      placeholder={t('auth.fields.emailPlaceholder')}
      leading={<Icon name="mail" color="accent" />}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
    />
  );
}
