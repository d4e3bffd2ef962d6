import type { ReactElement } from 'react';

import { AppText } from '../../../components';
import { t } from '../../../i18n';

export function AddressCredit(): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {t('address.credit')}
    </AppText>
  );
}
