import type { ReactElement } from 'react';

import { Notice, SectionTitle, Surface } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { DeliveryContents } from '../../job/components/DeliveryContents';
import { JobAmounts } from '../../job/components/JobAmounts';
import { JobRouteMap } from '../../job/components/JobRouteMap';
import { JobStopList } from '../../job/components/JobStopList';
import { JobTimeline } from '../../job/components/JobTimeline';
import { PartyCard } from '../../job/components/PartyCard';
import { RecomputedFareNotice } from '../../job/components/RecomputedFareNotice';
import { isUnfulfilled } from '../../job/jobAmounts';
import { getEndingText } from '../../job/jobLabels';
import { isAnonymized } from '../../job/jobStops';
import { RatingCards } from '../../rating/components/RatingCards';
import { ReceiptSummary } from './ReceiptSummary';

export function ReceiptSections({ job }: { job: Job }): ReactElement {
  return (
    <>
      <ReceiptSummary job={job} />
      {isUnfulfilled(job) ? <Notice tone="warning" message={getEndingText(job)} /> : null}
      <RecomputedFareNotice job={job} />
      {isAnonymized(job) ? null : <JobRouteMap job={job} />}
      <JobStopList job={job} />
      <DeliveryContents job={job} />
      <PartyCard job={job} />
      <RatingCards job={job} />
      <SectionTitle title={t('ride.receipt.payment')} />
      <Surface>
        <JobAmounts job={job} />
      </Surface>
      <SectionTitle title={t('ride.receipt.timeline')} />
      <Surface>
        <JobTimeline job={job} />
      </Surface>
    </>
  );
}
