import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { PriceChange } from '../../job/orderLines';

function describeChange({ name, oldPrice, newPrice }: PriceChange): string {
  return t('food.checkout.priceChange', {
    name,
    oldPrice: formatMinorUnits(oldPrice),
    newPrice: formatMinorUnits(newPrice),
  });
}

export function ChangedPricesNotice({ changes }: { changes: PriceChange[] }): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="tag"
      title={t('food.checkout.priceChangedTitle')}
      message={changes.map(describeChange).join('\n')}
    />
  );
}
