import type { ReactElement } from 'react';

import { Pill } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsReconnecting } from '../../../redux/slices/connectionSlice';

export function ReconnectingLabel(): ReactElement | null {
  const isReconnecting = useAppSelector(selectIsReconnecting);
  return isReconnecting ? (
    <Pill tone="warning" icon="refresh-cw" label={t('ride.tracking.reconnecting')} />
  ) : null;
}
