import { useState, type ReactElement } from 'react';

import {
  AppText,
  BackButton,
  Column,
  MapPanel,
  MapTopBar,
  Row,
  StepProgress,
} from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { DeliveryContents } from '../../job/components/DeliveryContents';
import { JobMap } from '../../job/components/JobMap';
import { JobStopList } from '../../job/components/JobStopList';
import { PartyCard } from '../../job/components/PartyCard';
import { getProgressSteps } from '../progressSteps';
import { CancelJobButton } from './CancelJobButton';
import { DropCodeCard } from './DropCodeCard';
import { ReconnectingLabel } from './ReconnectingLabel';
import { ShareTripButton } from './ShareTripButton';
import { TrackingHeadline } from './TrackingHeadline';

export function ActiveJobView({ job }: { job: Job }): ReactElement {
  const [panelHeight, setPanelHeight] = useState(0);
  const { type, rideClass, dropCode, allowedActions } = job;
  const service = rideClass ? t(`job.rideClass.${rideClass}`) : t(`job.type.${type}`);

  return (
    <Column flex>
      <JobMap job={job} bottomInset={panelHeight} />
      <MapTopBar>
        <BackButton variant="floating" icon="chevron-down" />
        <ReconnectingLabel />
        {allowedActions.includes('share') ? <ShareTripButton jobId={job.id} /> : null}
      </MapTopBar>
      <MapPanel onHeightChange={setPanelHeight}>
        <TrackingHeadline job={job} />
        <StepProgress {...getProgressSteps(job)} />
        {dropCode && type !== 'ride' ? <DropCodeCard code={dropCode} type={type} /> : null}
        {job.driver ? <PartyCard job={job} /> : <JobStopList job={job} />}
        <Row accessible>
          <Column flex>
            <AppText variant="metadata" color="textMuted">
              {service} · {t(`ride.tracking.payment.${type}`)}
            </AppText>
          </Column>
          <AppText variant="section">{formatMinorUnits(job.total)}</AppText>
        </Row>
        <DeliveryContents job={job} />
        {allowedActions.includes('cancel') ? <CancelJobButton job={job} /> : null}
      </MapPanel>
    </Column>
  );
}
