import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { showToast } from '../../components';
import { t } from '../../i18n';
import { useAcceptOfferMutation, useDeclineOfferMutation } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { roleSelected } from '../../redux/slices/roleSlice';
import { useRinging } from '../alerts/useRinging';
import { runAction } from '../connection/runAction';

type OfferResponse = {
  /** False as soon as the offer is answered or expires, without waiting for a refetch. */
  isPending: boolean;
  isAccepting: boolean;
  isDeclining: boolean;
  onAccept: () => void;
  onDecline: () => void;
  onExpire: () => void;
};

/** Rings until the offer is answered or expires, and opens the job once it is accepted. */
export function useOfferResponse(offerId: string): OfferResponse {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [acceptOffer, acceptance] = useAcceptOfferMutation();
  const [declineOffer, declination] = useDeclineOfferMutation();
  const [hasExpired, setHasExpired] = useState(false);
  const isOutcomeReported = useRef(false);
  const isPending = !hasExpired && !acceptance.isSuccess && !declination.isSuccess;
  useRinging(isPending && acceptance.isUninitialized && declination.isUninitialized);

  const onExpire = useCallback(() => {
    if (!isOutcomeReported.current) showToast({ message: t('offer.expired'), tone: 'info' });
    isOutcomeReported.current = true;
    setHasExpired(true);
  }, []);

  // The sheet unmounts when the server ends the offer before the countdown does.
  useEffect(() => onExpire, [onExpire]);

  function sendResponse(request: () => Promise<unknown>): void {
    isOutcomeReported.current = true;
    void runAction(request);
  }

  async function acceptAndOpenJob(): Promise<void> {
    const job = await acceptOffer(offerId).unwrap();
    dispatch(roleSelected(job.viewerRole));
    navigation.navigate('JobInProgress', { jobId: job.id }, { pop: true });
  }

  return {
    isPending,
    isAccepting: acceptance.isLoading,
    isDeclining: declination.isLoading,
    onAccept: () => sendResponse(acceptAndOpenJob),
    onDecline: () => sendResponse(() => declineOffer(offerId).unwrap()),
    onExpire,
  };
}
