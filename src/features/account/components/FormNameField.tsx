import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField, Icon, requireText, type TextFieldProps } from '../../../components';
import { t } from '../../../i18n';
import type { ProfileValues } from '../profileValues';

type Props = Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'> & {
  control: Control<ProfileValues>;
};

export function FormNameField(props: Props): ReactElement {
  return (
    <FormTextField
      {...props}
      name="name"
      rules={{ validate: requireText }}
      label={t('auth.fields.name')}
      placeholder={t('auth.fields.namePlaceholder')}
      leading={<Icon name="user" color="accent" />}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={100}
    />
  );
}
