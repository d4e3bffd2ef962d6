import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { useSignOutMutation } from '../../../redux/api';
import { runAction } from '../../connection/runAction';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [signOut, { isLoading }] = useSignOutMutation();
  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        requiresConnection
        visible={isConfirming}
        illustration="wave"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        busy={isLoading}
        onConfirm={() => runAction(() => signOut().unwrap())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
