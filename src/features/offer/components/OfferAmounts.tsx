import type { ReactElement } from 'react';

import { Surface } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { Offer } from '../../../redux/api';
import { StatRow } from '../../earnings/components/StatRow';

type Props = { offer: Offer };

export function OfferAmounts({ offer }: Props): ReactElement {
  return (
    <Surface variant="soft" padding="md">
      <StatRow
        stats={[
          { label: t('offer.pay'), value: formatMinorUnits(offer.amountToPay) },
          { label: t('offer.collect'), value: formatMinorUnits(offer.amountToCollect) },
          { label: t('offer.earn'), value: formatMinorUnits(offer.fareEstimate), color: 'accent' },
        ]}
      />
    </Surface>
  );
}
