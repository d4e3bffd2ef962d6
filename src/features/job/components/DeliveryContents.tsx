import type { ReactElement } from 'react';

import { Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { getItemCountLabel, getJobTitle, getParcelLabel } from '../jobLabels';
import { JobThumbnail } from './JobThumbnail';
import { NoteQuote } from './NoteQuote';
import { OrderLines } from './OrderLines';
import { PickupPhoto } from './PickupPhoto';

/** Shows the parcel or the order lines of a delivery, and nothing for a ride. */
export function DeliveryContents({ job }: { job: Job }): ReactElement | null {
  const { parcel, food } = job;
  const delivery = parcel ?? food;
  if (!delivery) return null;

  return (
    <Surface padding="md" gap="md">
      <Row>
        <JobThumbnail job={job} size={44} />
        {parcel ? (
          <TitleBlock
            title={getParcelLabel(parcel)}
            subtitle={
              parcel.recipientName
                ? t('job.parcelTitle', { name: parcel.recipientName })
                : undefined
            }
          />
        ) : null}
        {food ? (
          <TitleBlock title={getJobTitle(job)} subtitle={getItemCountLabel(food.lines)} />
        ) : null}
      </Row>
      {food ? <OrderLines lines={food.lines} /> : null}
      <NoteQuote note={delivery.note} />
      {delivery.pickupPhotoUrl ? <PickupPhoto url={delivery.pickupPhotoUrl} /> : null}
    </Surface>
  );
}
