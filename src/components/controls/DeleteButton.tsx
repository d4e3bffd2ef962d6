import { useState, type ReactElement } from 'react';

import { t } from '../../i18n';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { CircleButton } from './CircleButton';

type Props = {
  label: string;
  /** The question that the confirmation asks. */
  title: string;
  /** States the consequence of deleting. */
  message: string;
  busy: boolean;
  onConfirm: () => unknown;
};

/** A header button that asks for confirmation in a sheet. */
export function DeleteButton({ label, ...sheetProps }: Props): ReactElement {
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
        {...sheetProps}
        destructive
        requiresConnection
        visible={isConfirming}
        illustration="trash"
        confirmLabel={t('common.delete')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
