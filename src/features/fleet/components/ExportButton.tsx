import type { ReactElement } from 'react';

import { CircleButton, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import { useLazyExportFleetEarningsQuery, useLazyExportFleetTripsQuery } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { useDeviceActions } from '../../device/useDeviceActions';
import type { DateRange } from '../../earnings/period';

type Props = {
  report: 'trips' | 'earnings';
  filter: DateRange & { id: string; driverId?: string };
};

export function ExportButton({ report, filter }: Props): ReactElement {
  const isOffline = useIsOffline();
  const { shareCsv } = useDeviceActions();
  const exportQueries = {
    trips: useLazyExportFleetTripsQuery(),
    earnings: useLazyExportFleetEarningsQuery(),
  };
  const [fetchCsv, { isFetching }] = exportQueries[report];

  async function exportReport(): Promise<void> {
    const csv = await fetchCsv(filter).unwrap();
    await shareCsv(`${t(`fleet.reports.${report}FileName`)}_${filter.from}_${filter.to}.csv`, csv);
  }

  return (
    <CircleButton
      icon="download"
      label={t('fleet.reports.export')}
      disabled={isOffline}
      busy={isFetching}
      onPress={() => void runAction(exportReport)}
    />
  );
}
