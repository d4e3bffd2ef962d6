import type { ReactElement } from 'react';

import { Illustration, IllustrationTile, Pulse, Row, TitleBlock } from '../../../components';
import type { Job } from '../../../redux/api';
import { getJobHeadline } from '../../job/jobHeadline';
import { EtaBadge } from './EtaBadge';

function StatusGraphic({ job }: { job: Job }): ReactElement {
  if (job.status === 'arrived') return <IllustrationTile name="wave" />;
  if (job.driver) return <EtaBadge job={job} />;
  return (
    <Pulse size={64}>
      <Illustration name={job.type === 'food' ? 'cooking' : 'search'} size={32} />
    </Pulse>
  );
}

export function TrackingHeadline({ job }: { job: Job }): ReactElement {
  return (
    <Row>
      <Row flex aria-live="polite">
        <TitleBlock variant="sheetTitle" numberOfLines={2} {...getJobHeadline(job)} />
      </Row>
      <StatusGraphic job={job} />
    </Row>
  );
}
