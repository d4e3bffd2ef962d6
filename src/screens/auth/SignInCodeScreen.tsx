import type { ReactElement } from 'react';

import { CodeEntryForm } from '../../features/identifier/components/CodeEntryForm';
import { t } from '../../i18n';
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const identifier = route.params;
  const [requestSignInCode, request] = useRequestSignInCodeMutation();
  const [verifySignInCode, verification] = useVerifySignInCodeMutation();
  return (
    <CodeEntryForm
      title={t('auth.code.title')}
      identifier={identifier}
      requestCode={() => requestSignInCode(identifier).unwrap()}
      verifyCode={(code) => verifySignInCode({ ...identifier, code }).unwrap()}
      isRequesting={request.isLoading}
      isVerifying={verification.isLoading}
    />
  );
}
