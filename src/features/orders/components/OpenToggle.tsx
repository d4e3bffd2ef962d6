import type { ReactElement } from 'react';

import { AppText, Row, Toggle, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import type { Restaurant } from '../../../redux/api';
import { useOpenSwitch } from '../useOpenSwitch';

export function OpenToggle({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const { id, isOpen, suspended } = restaurant;
  const { setOpen, isSaving } = useOpenSwitch(id);
  const isOffline = useIsOffline();
  return (
    <Row gap="sm">
      <AppText variant="row" color={isOpen ? 'success' : 'textMuted'}>
        {isOpen ? t('food.open') : t('food.closed')}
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
