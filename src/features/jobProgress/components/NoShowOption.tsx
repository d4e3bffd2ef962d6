import type { ReactElement } from 'react';

import { ListRow, useRemainingSeconds } from '../../../components';
import { formatCountdown, t } from '../../../i18n';
import { useGetJobQuery, useReceivedAt, type Job } from '../../../redux/api';

type Props = { job: Job; checked: boolean; onPress: () => void };

export function NoShowOption({ job, checked, onPress }: Props): ReactElement {
  const receivedAtMs = useReceivedAt(useGetJobQuery(job.id));
  const remainingMs = useRemainingSeconds(job.noShowInMs ?? 0, receivedAtMs) * 1000;
  const isAvailable = remainingMs === 0;

  return (
    <ListRow
      title={t('jobProgress.withdraw.noShow')}
      subtitle={
        isAvailable
          ? undefined
          : t('jobProgress.withdraw.noShowIn', { time: formatCountdown(remainingMs) })
      }
      disabled={!isAvailable}
      checked={checked}
      onPress={onPress}
    />
  );
}
