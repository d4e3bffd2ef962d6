import { useState, type ReactElement } from 'react';

import { CircleButton, ConfirmSheet } from '../../../components';
import { t } from '../../../i18n';
import { runAction } from '../../connection/runAction';

type Props = {
  label: string;
  recordName: string;
  consequence: string;
  isDeleting: boolean;
  onDelete: () => Promise<void>;
};

export function DeleteButton({
  label,
  recordName,
  consequence,
  isDeleting,
  onDelete,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CircleButton
        icon="trash-2"
        variant="dangerSoft"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        requiresConnection
        visible={isConfirming}
        illustration="trash"
        title={t('restaurant.deleteTitle', { name: recordName })}
        message={consequence}
        confirmLabel={t('common.delete')}
        busy={isDeleting}
        onConfirm={() => runAction(onDelete)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
