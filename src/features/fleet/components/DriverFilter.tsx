import { useState, type ReactElement } from 'react';

import { Avatar, Icon, IconBadge, ListGroup, ListRow, ModalSheet } from '../../../components';
import { t } from '../../../i18n';
import type { DriverOption } from '../tripFilter';
import { DriverOptions } from './DriverOptions';

const AVATAR_SIZE = 40;

type Props = {
  /** Undefined for all drivers. */
  driver: DriverOption | undefined;
  /** The totals of the current selection. */
  summary: string | undefined;
  onChange: (driver: DriverOption | undefined) => void;
};

export function DriverFilter({ driver, summary, onChange }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectDriver(option: DriverOption | undefined): void {
    setIsSheetVisible(false);
    onChange(option);
  }

  return (
    <>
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
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <ModalSheet
        visible={isSheetVisible}
        title={t('fleet.reports.driverFilter')}
        scrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <DriverOptions selectedId={driver?.id} onSelect={selectDriver} />
      </ModalSheet>
    </>
  );
}
