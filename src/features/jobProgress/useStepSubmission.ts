import { useState } from 'react';

import { useDoubleTapGuard } from '../../components';
import { t } from '../../i18n';
import {
  useCompleteJobMutation,
  useMarkArrivedMutation,
  usePickUpDeliveryMutation,
  useStartRideMutation,
  type ApiError,
  type Job,
  type Point,
} from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';
import { runAction } from '../connection/runAction';
import { isUnderWay } from '../job/jobStops';
import { useLocateDevice } from '../location/useLocateDevice';
import { getStepAction } from './jobStep';

export const DROP_CODE_LENGTH = 4;

/** What a delivery step collects before it is submitted. */
export type StepInput = {
  pickupPhotoUrl?: string;
  isPhotoUploading?: boolean;
  dropCode?: string;
  dropCodeError?: string;
};

type StepSubmission = {
  input: StepInput;
  updateInput: (changes: StepInput) => void;
  canSubmit: boolean;
  isSubmitting: boolean;
  submitStep: () => void;
};

/** Moves `job` to its next status. */
export function useStepSubmission(job: Job): StepSubmission {
  const { haptics } = useAdapters();
  const locateDevice = useLocateDevice();
  const [markArrived] = useMarkArrivedMutation();
  const [startRide] = useStartRideMutation();
  const [pickUpDelivery] = usePickUpDeliveryMutation();
  const [completeJob] = useCompleteJobMutation();
  const [input, setInput] = useState<StepInput>({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { id } = job;
  const { pickupPhotoUrl, dropCode } = input;
  const action = getStepAction(job);
  const isTapBlocked = useDoubleTapGuard(action);
  const hasRequiredInput =
    action === 'completeDelivery'
      ? job.allowedActions.includes('complete') && dropCode?.length === DROP_CODE_LENGTH
      : !input.isPhotoUploading;

  function updateInput(changes: StepInput): void {
    setInput((current) => ({ ...current, ...changes }));
  }

  async function sendTransition(positionRequest?: Promise<Point | undefined>): Promise<Job> {
    if (action === 'arrive') return markArrived(id).unwrap();
    if (action === 'start') return startRide(id).unwrap();
    if (action === 'pickUp') {
      return pickUpDelivery({ id, pickupRequest: { pickupPhotoUrl } }).unwrap();
    }
    const { lat, lng } = (await positionRequest) ?? {};
    return completeJob({ id, completionRequest: { dropCode, lat, lng } }).unwrap();
  }

  function rejectDropCode({ details }: ApiError): void {
    const count = details?.remainingAttemptCount;
    haptics.play('error');
    setInput({ dropCodeError: count ? t('jobProgress.dropCode.wrong', { count }) : undefined });
  }

  function submitStep(): void {
    // The position is read once, so that Retry repeats the request with its idempotency key.
    const positionRequest = isUnderWay(job) ? locateDevice() : undefined;
    void runAction(
      async () => {
        setIsSubmitting(true);
        await sendTransition(positionRequest).finally(() => setIsSubmitting(false));
        haptics.play('success');
      },
      { wrong_drop_code: rejectDropCode, drop_code_blocked: rejectDropCode },
    );
  }

  return {
    input,
    updateInput,
    canSubmit: hasRequiredInput && !isTapBlocked,
    isSubmitting,
    submitStep,
  };
}
