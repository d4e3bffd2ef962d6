import type { ReactElement } from 'react';

import { Avatar, Icon, IconBadge, ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import type { DriverOption } from '../tripFilter';

const AVATAR_SIZE = 40;

type Props = {
  /** Undefined for all drivers. */
  driver: DriverOption | undefined;
  /** The totals of the current selection. */
  summary: string | undefined;
  onPress: () => void;
};

export function DriverFilterRow({ driver, summary, onPress }: Props): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={
          driver ? (
            <Avatar name={driver.name} size={AVATAR_SIZE} />
          ) : (
            <IconBadge icon="users" size={AVATAR_SIZE} />
          )
        }
        title={driver?.name ?? t('fleet.reports.allDrivers')}
        subtitle={summary ?? t('fleet.reports.driverFilter')}
        trailing={<Icon name="chevron-down" color="textMuted" />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
