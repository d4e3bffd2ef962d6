import type { ReactElement } from 'react';

import { RouteStops } from '../../../components';
import type { Job } from '../../../redux/api';
import { getAddressText, getRouteSummary } from '../jobLabels';

export function JobStopList({ job }: { job: Job }): ReactElement {
  return (
    <RouteStops
      variant="outlined"
      pickup={{ title: getAddressText(job.pickupText) }}
      drop={{ title: getAddressText(job.dropText), subtitle: getRouteSummary(job) }}
    />
  );
}
