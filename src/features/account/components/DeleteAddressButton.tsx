import { useState, type ReactElement } from 'react';

import { CircleButton, ConfirmSheet } from '../../../components';
import { t } from '../../../i18n';

type Props = { label: string; isDeleting: boolean; onConfirm: () => void };

export function DeleteAddressButton({ label, isDeleting, onConfirm }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CircleButton
        icon="trash-2"
        variant="dangerSoft"
        label={t('account.addresses.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        requiresConnection
        visible={isConfirming}
        illustration="pin"
        title={t('account.addresses.deleteTitle', { label })}
        message={t('account.addresses.deleteMessage')}
        confirmLabel={t('common.delete')}
        busy={isDeleting}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
