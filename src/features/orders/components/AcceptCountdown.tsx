import type { ReactElement } from 'react';

import { Pill, useRemainingSeconds } from '../../../components';
import { formatCountdown, t } from '../../../i18n';

const URGENT_THRESHOLD_S = 60;

type Props = { remainingMs: number; receivedAtMs: number };

export function AcceptCountdown({ remainingMs, receivedAtMs }: Props): ReactElement {
  const remainingSeconds = useRemainingSeconds(remainingMs, receivedAtMs);
  return (
    <Pill
      icon="clock"
      tone={remainingSeconds <= URGENT_THRESHOLD_S ? 'danger' : 'warning'}
      label={t('restaurant.orders.acceptWithin', {
        time: formatCountdown(remainingSeconds * 1000),
      })}
    />
  );
}
