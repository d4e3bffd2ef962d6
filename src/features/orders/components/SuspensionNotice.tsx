import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { t } from '../../../i18n';
import { useDeviceActions } from '../../device/useDeviceActions';

/** Explains the disabled open toggle above the remaining orders of a suspended restaurant. */
export function SuspensionNotice(): ReactElement {
  const { contactSupport } = useDeviceActions();

  return (
    <Notice
      tone="danger"
      title={t('restaurant.orders.suspendedTitle')}
      message={t('restaurant.orders.suspendedMessage')}
      action={{
        label: t('common.contactSupport'),
        onPress: () => void contactSupport(),
      }}
    />
  );
}
