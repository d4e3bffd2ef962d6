import type { ReactElement } from 'react';

import { EmptyView, type IllustrationName } from '../../../components';
import { t } from '../../../i18n';
import type { VehicleFilter } from '../../../redux/api';

const ILLUSTRATIONS: Record<VehicleFilter, IllustrationName> = {
  all: 'comfort',
  unassigned: 'key',
  expiring: 'clipboard',
};

type Props = {
  filter: VehicleFilter;
  /** Adds a vehicle when `filter` is "all"; otherwise resets the filter. */
  onAction: () => void;
};

export function NoVehiclesView({ filter, onAction }: Props): ReactElement {
  return (
    <EmptyView
      illustration={ILLUSTRATIONS[filter]}
      title={t(`fleet.vehicles.empty.${filter}.title`)}
      message={t(`fleet.vehicles.empty.${filter}.message`)}
      action={{
        label: t(filter === 'all' ? 'fleet.vehicles.add' : 'fleet.vehicles.showAll'),
        onPress: onAction,
      }}
    />
  );
}
