import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { AppText, Column, Divider, Pill, RatingSummary, Row, Surface } from '../../../components';
import { formatDecimal, formatMinorUnits, t } from '../../../i18n';
import { useGetFleetEarningsQuery, type FleetInvite } from '../../../redux/api';
import { StatRow } from '../../earnings/components/StatRow';
import { formatPhone } from '../../phone/phoneInput';
import { getFleetDriverName, getFleetDriverStatus, getLastSeenLabel } from '../fleetLabels';
import { useActivityPolling } from '../useActivityPolling';
import { FleetDriverAvatar } from './FleetDriverAvatar';

export function FleetDriverHeader({ driver }: { driver: FleetInvite }): ReactElement {
  const { fleetId, driverProfileId } = driver;
  const { currentData: week } = useGetFleetEarningsQuery(
    driverProfileId ? { id: fleetId, driverId: driverProfileId } : skipToken,
    useActivityPolling(),
  );
  const today = week?.byDay.at(-1);
  const details = [driver.name && formatPhone(driver.phone), getLastSeenLabel(driver)];
  const stats = [
    { label: t('common.today'), value: today && formatMinorUnits(today.total) },
    { label: t('fleet.driver.weekEarnings'), value: week && formatMinorUnits(week.total) },
    { label: t('fleet.driver.weekTrips'), value: week && formatDecimal(week.tripCount) },
  ];

  return (
    <Surface gap="md">
      <Column gap="sm" align="center">
        <FleetDriverAvatar name={driver.name} size={72} />
        <Column gap="none">
          <AppText variant="sheetTitle" align="center">
            {getFleetDriverName(driver)}
          </AppText>
          <AppText variant="metadata" color="textMuted" align="center">
            {details.filter(Boolean).join(' · ') || t('fleet.drivers.notJoined')}
          </AppText>
        </Column>
        <Row>
          <Pill {...getFleetDriverStatus(driver)} />
          {driver.rating && <RatingSummary {...driver.rating} />}
        </Row>
      </Column>
      {driverProfileId && (
        <>
          <Divider />
          <StatRow stats={stats} />
        </>
      )}
    </Surface>
  );
}
