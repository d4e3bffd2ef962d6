import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { t } from '../../../i18n';
import { useRequestIdentifierCodeMutation, type CodeRequest } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { findUnverifiedIdentifiers, getSignInMethod } from '../../identifier/identifier';
import { useHostConfig } from '../../session/useHostConfig';
import { useProfile } from '../../session/useProfile';

/** One notice for each unverified identifier of the profile. */
export function VerificationNotices(): ReactElement[] {
  const navigation = useNavigation();
  const identifiers = findUnverifiedIdentifiers(useProfile(), useHostConfig().signInMethods);
  const [requestIdentifierCode, { isLoading }] = useRequestIdentifierCodeMutation();

  function startVerification(identifier: CodeRequest): void {
    if (isLoading) return;
    void runAction(async () => {
      await requestIdentifierCode(identifier).unwrap();
      navigation.navigate('IdentifierVerification', identifier);
    });
  }

  return identifiers.map((identifier) => {
    const method = getSignInMethod(identifier);
    return (
      <Notice
        key={method}
        tone="warning"
        icon="shield"
        title={t(`account.verification.${method}.title`)}
        message={t(`account.verification.${method}.message`)}
        action={{
          label: t('auth.welcome.sendCode'),
          onPress: () => startVerification(identifier),
          requiresConnection: true,
        }}
      />
    );
  });
}
