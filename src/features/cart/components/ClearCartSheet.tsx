import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../../components';
import { t } from '../../../i18n';

type Props = { visible: boolean; message: string; onConfirm: () => void; onClose: () => void };

export function ClearCartSheet(props: Props): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      illustration="takeout"
      title={t('food.clearCart.title')}
      confirmLabel={t('food.clearCart.confirm')}
      cancelLabel={t('food.clearCart.keep')}
    />
  );
}
