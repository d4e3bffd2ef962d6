import type { ReactElement } from 'react';

import { AppText, Row, Toggle, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import type { Restaurant } from '../../../redux/api';
import { getOpenLabel } from '../../restaurant/restaurantLabels';
import { useOpenSwitch } from '../useOpenSwitch';

export function OpenToggle({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const { id, isOpen, suspended } = restaurant;
  const { setOpen, isSaving } = useOpenSwitch(id);
  const isOffline = useIsOffline();
  return (
    <Row gap="sm">
      <AppText variant="row" color={isOpen ? 'success' : 'textMuted'}>
        {getOpenLabel(isOpen)}
      </AppText>
      <Toggle
        label={t('restaurant.orders.openToggle')}
        value={isOpen}
        disabled={suspended || isSaving || isOffline}
        onChange={setOpen}
      />
    </Row>
  );
}
