import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet, Notice } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import { useCancelJobMutation, type Job } from '../../../redux/api';
import { runAction } from '../../connection/runAction';

export function CancelJobButton({ job }: { job: Job }): ReactElement {
  const [cancelJob, { isLoading }] = useCancelJobMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The fee is fixed while the sheet is open, so it cannot rise just before the user confirms.
  const [{ fee, hasRisen }, setShownFee] = useState({ fee: 0, hasRisen: false });
  const feeParams = { fee: formatMinorUnits(fee) };

  function openSheet(): void {
    setShownFee({ fee: job.pendingCancellationFee, hasRisen: false });
    setIsSheetVisible(true);
  }

  function confirmCancellation(): void {
    void runAction(
      () => cancelJob({ id: job.id, cancellationRequest: { expectedFee: fee } }).unwrap(),
      {
        fee_changed: ({ details }) => setShownFee({ fee: details?.fee ?? fee, hasRisen: true }),
      },
    );
  }

  return (
    <>
      <Button
        variant="dangerSoft"
        label={t(`ride.cancel.action.${job.type}`)}
        onPress={openSheet}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        illustration="noEntry"
        title={t(`ride.cancel.title.${job.type}`)}
        message={fee > 0 ? t('ride.cancel.withFee', feeParams) : t('ride.cancel.free')}
        confirmLabel={
          fee > 0 ? t('ride.cancel.confirmWithFee', feeParams) : t('ride.cancel.confirm')
        }
        cancelLabel={t('ride.cancel.keep')}
        busy={isLoading}
        destructive
        requiresConnection
        onConfirm={confirmCancellation}
        onClose={() => setIsSheetVisible(false)}
      >
        {hasRisen ? <Notice tone="warning" message={t('ride.cancel.feeChanged')} /> : null}
      </ConfirmSheet>
    </>
  );
}
