import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { useProfile } from '../../session/useProfile';

export function DeletionConsequences(): ReactElement {
  const { restaurantId, fleetId } = useProfile();
  return (
    <ListGroup>
      <ListRow
        icon="user-x"
        tone="danger"
        title={t('account.deletion.erasedTitle')}
        subtitle={t('account.deletion.erasedMessage')}
      />
      {restaurantId && (
        <ListRow
          icon="shopping-bag"
          tone="danger"
          title={t('account.deletion.restaurantTitle')}
          subtitle={t('account.deletion.restaurantMessage')}
        />
      )}
      {fleetId && (
        <ListRow
          icon="truck"
          tone="danger"
          title={t('account.deletion.fleetTitle')}
          subtitle={t('account.deletion.fleetMessage')}
        />
      )}
      <ListRow
        icon="eye-off"
        tone="neutral"
        title={t('account.deletion.historyTitle')}
        subtitle={t('account.deletion.historyMessage')}
      />
    </ListGroup>
  );
}
