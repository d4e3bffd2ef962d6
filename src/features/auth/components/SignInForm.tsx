import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column } from '../../../components';
import { t } from '../../../i18n';
import { useRequestSignInCodeMutation, type ApiError, type CodeRequest } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { FormEmailField } from '../../identifier/components/FormEmailField';
import { normalizeEmail } from '../../identifier/identifier';
import { FormPhoneField } from '../../phone/components/FormPhoneField';
import { createPhoneInput, toE164, type PhoneInput } from '../../phone/phoneInput';
import { useHostConfig } from '../../session/useHostConfig';

type Values = { phone: PhoneInput; email: string };

type Props = { onCodeSent: (identifier: CodeRequest) => void };

export function SignInForm({ onCodeSent }: Props): ReactElement {
  const { signInMethods } = useHostConfig();
  const [method, setMethod] = useState(signInMethods[0] ?? 'phone');
  const otherMethod = signInMethods.find((candidate) => candidate !== method);
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const { control, formState, handleSubmit, setError } = useForm<Values>({
    defaultValues: { phone: createPhoneInput(), email: '' },
  });

  async function requestCode({ phone, email }: Values): Promise<void> {
    const identifier =
      method === 'phone'
        ? { phone: toE164(phone) ?? phone.text }
        : { email: normalizeEmail(email) };
    await requestSignInCode(identifier).unwrap();
    onCodeSent(identifier);
  }

  function showFieldError({ message }: ApiError): void {
    setError(method, { message });
  }

  function submitForm(): void {
    if (formState.isSubmitting) return;
    void runAction(handleSubmit(requestCode), {
      invalid_phone: showFieldError,
      invalid_email: showFieldError,
      sign_in_locked: showFieldError,
      too_many_code_requests: showFieldError,
    });
  }

  const fieldProps = {
    control,
    hint: t(`auth.welcome.${method}.hint`),
    onSubmitEditing: submitForm,
  };

  return (
    <Column gap="lg">
      {method === 'phone' ? (
        <FormPhoneField {...fieldProps} name="phone" label={t('auth.fields.phone')} />
      ) : (
        <FormEmailField {...fieldProps} name="email" />
      )}
      <Column gap="xs">
        <Button
          requiresConnection
          label={t('auth.welcome.sendCode')}
          busy={formState.isSubmitting}
          onPress={submitForm}
        />
        {otherMethod && (
          <Button
            variant="text"
            size="compact"
            icon={otherMethod === 'phone' ? 'smartphone' : 'mail'}
            label={t(`auth.welcome.${otherMethod}.select`)}
            onPress={() => setMethod(otherMethod)}
          />
        )}
      </Column>
    </Column>
  );
}
