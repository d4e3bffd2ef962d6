import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';

export function PriceChangeNotice({ total }: { total: number }): ReactElement {
  return (
    <Notice
      tone="warning"
      title={t('job.priceChanged.title')}
      message={t('job.priceChanged.message', { total: formatMinorUnits(total) })}
    />
  );
}
