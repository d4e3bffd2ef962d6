import type { ReactElement } from 'react';

import { AppText, IconBadge, Row, Surface, TitleBlock } from '../../../components';
import { formatDuration, formatMeters, formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { PhotoField } from '../../photo/components/PhotoField';
import type { StepInput } from '../useStepSubmission';
import { OrderPickup } from './OrderPickup';

const PHOTO_FIELD_HEIGHT = 104;

type Props = { job: Job; input: StepInput; onChange: (changes: StepInput) => void };

/** What the driver needs at the pickup: a delivery's order and photo, or a ride's drop-off. */
export function PickupDetails({ job, input, onChange }: Props): ReactElement {
  if (job.type !== 'ride') {
    return (
      <>
        {job.food && <OrderPickup order={job.food} reference={job.reference} />}
        <PhotoField
          label={t('jobProgress.pickupPhoto')}
          height={PHOTO_FIELD_HEIGHT}
          value={input.pickupPhotoUrl}
          onChange={(pickupPhotoUrl) => onChange({ pickupPhotoUrl })}
          onUploadingChange={(isPhotoUploading) => onChange({ isPhotoUploading })}
        />
      </>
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
