import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Column, Row, Surface, TitleBlock, useIsNarrowLayout } from '../../../components';
import { formatMinorUnits, formatTimeOfDay, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { getViewerAmount } from '../jobAmounts';
import {
  getItemCountLabel,
  getJobTimestamp,
  getJobTitle,
  getPartyName,
  getStatusLabel,
} from '../jobLabels';
import { isViewedByDriverOrFleet } from '../jobParties';
import { JobStatusPill } from './JobStatusPill';
import { JobThumbnail } from './JobThumbnail';

function getRowDetail({ viewerRole, type, driver, food }: Job): string {
  if (viewerRole === 'fleet') return getPartyName(driver);
  if (viewerRole === 'restaurant' && food) return getItemCountLabel(food.lines);
  return t(`job.type.${type}`);
}

export function JobRow({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const thumbnailSize = useIsNarrowLayout() ? 44 : 56;
  const title = getJobTitle(job);
  const subtitle = `${getRowDetail(job)} · ${formatTimeOfDay(getJobTimestamp(job))}`;
  const amount = formatMinorUnits(getViewerAmount(job));
  // Nearly every job in a driver's or a fleet's list is completed.
  const hasStatus = !isViewedByDriverOrFleet(job) || job.status !== 'completed';

  return (
    <AccentProvider accent={job.type}>
      <Surface
        padding="md"
        label={[title, subtitle, amount, getStatusLabel(job)].join(', ')}
        onPress={() => navigation.navigate(job.active ? 'JobLink' : 'Receipt', { jobId: job.id })}
      >
        <Row>
          <JobThumbnail job={job} size={thumbnailSize} />
          <Column flex gap="xs">
            <Row gap="sm">
              <TitleBlock title={title} numberOfLines={1} />
              <AppText variant="button">{amount}</AppText>
            </Row>
            <Row gap="xs" justify="space-between" wrap>
              <AppText variant="metadata" color="textMuted" numberOfLines={1}>
                {subtitle}
              </AppText>
              {hasStatus ? <JobStatusPill job={job} /> : null}
            </Row>
          </Column>
        </Row>
      </Surface>
    </AccentProvider>
  );
}
