import type { ReactElement } from 'react';

import {
  AppText,
  CashCallout,
  IconBadge,
  Pill,
  Row,
  Surface,
  TitleBlock,
} from '../../../components';
import { formatDuration, formatMeters, formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { OrderLines } from '../../job/components/OrderLines';
import { PhotoField } from '../../photo/components/PhotoField';
import type { StepInput } from '../useStepSubmission';

const PHOTO_FIELD_HEIGHT = 104;

type Props = { job: Job; input: StepInput; onChange: (changes: StepInput) => void };

/** What the driver needs at the pickup: an order's lines, a parcel's photo or a ride's drop-off. */
export function PickupDetails({ job, input, onChange }: Props): ReactElement {
  if (job.food) {
    const isReady = job.food.restaurantStatus === 'ready';
    return (
      <>
        <CashCallout label={t('jobProgress.payRestaurant')} amount={job.food.subtotal} />
        <Surface gap="sm">
          <Row>
            <TitleBlock title={t('jobProgress.order.title', { reference: job.reference })} />
            <Pill
              label={t(isReady ? 'jobProgress.order.ready' : 'jobProgress.order.preparing')}
              tone={isReady ? 'success' : 'warning'}
            />
          </Row>
          <OrderLines lines={job.food.lines} />
        </Surface>
      </>
    );
  }
  if (job.parcel) {
    return (
      <PhotoField
        label={t('jobProgress.pickupPhoto')}
        height={PHOTO_FIELD_HEIGHT}
        value={input.pickupPhotoUrl}
        onChange={(pickupPhotoUrl) => onChange({ pickupPhotoUrl })}
        onUploadingChange={(isPhotoUploading) => onChange({ isPhotoUploading })}
      />
    );
  }
  return (
    <Surface variant="muted" padding="md">
      <Row>
        <IconBadge icon="flag" />
        <TitleBlock
          title={job.dropText}
          subtitle={t('offer.tripDistance', {
            distance: formatMeters(job.distanceM),
            duration: formatDuration(job.durationS),
          })}
          numberOfLines={2}
        />
        <AppText variant="section">{formatMinorUnits(job.fareEstimate)}</AppText>
      </Row>
    </Surface>
  );
}
