import type { ReactElement } from 'react';

import { showToast } from '../../components';
import { CodeEntryForm } from '../../features/identifier/components/CodeEntryForm';
import { getSignInMethod } from '../../features/identifier/identifier';
import { t } from '../../i18n';
import { useRequestIdentifierCodeMutation, useVerifyIdentifierMutation } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function IdentifierVerificationScreen({
  route,
  navigation,
}: ScreenProps<'IdentifierVerification'>): ReactElement {
  const identifier = route.params;
  const method = getSignInMethod(identifier);
  const [requestIdentifierCode, request] = useRequestIdentifierCodeMutation();
  const [verifyIdentifier, verification] = useVerifyIdentifierMutation();

  async function verifyCode(code: string): Promise<void> {
    await verifyIdentifier({ ...identifier, code }).unwrap();
    showToast({ message: t(`account.verification.${method}.done`), tone: 'success' });
    navigation.goBack();
  }

  return (
    <CodeEntryForm
      title={t(`account.verification.${method}.title`)}
      identifier={identifier}
      requestCode={() => requestIdentifierCode(identifier).unwrap()}
      verifyCode={verifyCode}
      isRequesting={request.isLoading}
      isVerifying={verification.isLoading}
    />
  );
}
