import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { formatMeters, formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';

export function RecomputedFareNotice({ job }: { job: Job }): ReactElement | null {
  if (job.finalDistanceM === undefined || job.fareFinal === undefined) return null;
  return (
    <Notice
      tone="warning"
      title={t('job.recomputed.title')}
      message={t('job.recomputed.message', {
        finalDistance: formatMeters(job.finalDistanceM),
        distance: formatMeters(job.distanceM),
        estimate: formatMinorUnits(job.fareEstimate),
        fare: formatMinorUnits(job.fareFinal),
      })}
    />
  );
}
