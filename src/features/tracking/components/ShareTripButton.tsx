import type { ReactElement } from 'react';

import { CircleButton, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import { useCreateShareLinkMutation } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { useDeviceActions } from '../../device/useDeviceActions';

export function ShareTripButton({ jobId }: { jobId: string }): ReactElement {
  const isOffline = useIsOffline();
  const { shareText } = useDeviceActions();
  const [createShareLink, { isLoading }] = useCreateShareLinkMutation();

  async function shareTrackingLink(): Promise<void> {
    const { url } = await createShareLink(jobId).unwrap();
    await shareText(t('ride.tracking.shareMessage', { url }));
  }

  return (
    <CircleButton
      variant="floating"
      icon="share-2"
      label={t('ride.tracking.shareTrip')}
      disabled={isOffline}
      busy={isLoading}
      onPress={() => void runAction(shareTrackingLink)}
    />
  );
}
