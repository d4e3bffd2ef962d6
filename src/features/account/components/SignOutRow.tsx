import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { signOutRequested } from '../../../redux/appEvents';
import { useAppDispatch } from '../../../redux/hooks';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const dispatch = useAppDispatch();
  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        illustration="wave"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={() => dispatch(signOutRequested())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
