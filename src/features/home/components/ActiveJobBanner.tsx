import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CountBadge, Icon, Illustration, Row, Surface, TitleBlock } from '../../../components';
import { formatDuration, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { getJobIllustration } from '../../job/jobAppearance';
import { getJobHeadline } from '../../job/jobHeadline';
import { getFirstName } from '../../job/jobLabels';
import { isUnderWay } from '../../job/jobStops';
import { getCurrentEtaS } from '../../map/positionAge';

/** A rider who is waiting sees the ETA and the car to look for. */
function getBannerTexts(job: Job): { title: string; subtitle: string } {
  const headline = getJobHeadline(job);
  const { driver, vehicle, driverPosition } = job;
  if (job.type !== 'ride' || !driver || !vehicle || isUnderWay(job)) return headline;

  const etaS = job.status === 'accepted' ? getCurrentEtaS(driverPosition) : undefined;
  return {
    title:
      etaS === undefined
        ? headline.title
        : t('ride.home.arrivesIn', {
            name: getFirstName(driver.name),
            duration: formatDuration(etaS),
          }),
    subtitle: `${vehicle.make} ${vehicle.model} · ${vehicle.plate}`,
  };
}

export function ActiveJobBanner({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { title, subtitle } = getBannerTexts(job);

  return (
    <AccentProvider accent={job.type}>
      <Surface
        variant="selected"
        padding="md"
        label={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate('Tracking', { jobId: job.id })}
      >
        <Row>
          <Illustration name={getJobIllustration(job)} size={46} />
          <TitleBlock title={title} subtitle={subtitle} numberOfLines={1} />
          <CountBadge count={job.unreadMessageCount} />
          <Icon name="chevron-right" color="accent" />
        </Row>
      </Surface>
    </AccentProvider>
  );
}
