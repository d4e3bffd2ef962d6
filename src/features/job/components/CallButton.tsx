import type { ReactElement } from 'react';

import { CircleButton } from '../../../components';
import { t } from '../../../i18n';
import { useDeviceActions } from '../../device/useDeviceActions';

type Props = { name: string; phone?: string };

export function CallButton({ name, phone }: Props): ReactElement | null {
  const { dialPhoneNumber } = useDeviceActions();
  if (!phone) return null;
  return (
    <CircleButton
      icon="phone"
      label={t('job.call', { name })}
      onPress={() => void dialPhoneNumber(phone)}
    />
  );
}
