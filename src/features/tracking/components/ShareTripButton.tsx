import type { ReactElement } from 'react';

import { CircleButton } from '../../../components';
import { t } from '../../../i18n';
import { useCreateShareLinkMutation } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { useDeviceActions } from '../../device/useDeviceActions';

export function ShareTripButton({ jobId }: { jobId: string }): ReactElement {
  const { shareText } = useDeviceActions();
  const [createShareLink, { isLoading }] = useCreateShareLinkMutation();

  async function shareTrip(): Promise<void> {
    const { url } = await createShareLink(jobId).unwrap();
    await shareText(t('ride.tracking.shareMessage', { url }));
  }

  return (
    <CircleButton
      variant="floating"
      icon="share-2"
      label={t('ride.tracking.shareTrip')}
      busy={isLoading}
      onPress={() => void runAction(shareTrip)}
    />
  );
}
