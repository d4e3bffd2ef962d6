import type { ReactElement } from 'react';

import { AppText, Column, Pill, RatingSummary, Row } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { Offer } from '../../../redux/api';
import { getParcelLabel, getServiceLabel } from '../../job/jobLabels';

type Props = { offer: Offer };

export function OfferFare({ offer }: Props): ReactElement {
  const { itemType, size } = offer;

  return (
    <Column flex gap="none">
      <Row gap="xs" wrap>
        <Pill label={getServiceLabel(offer)} tone="accent" />
        {itemType && size && <Pill label={getParcelLabel({ itemType, size })} tone="neutral" />}
      </Row>
      <AppText variant="display">{formatMinorUnits(offer.fareEstimate)}</AppText>
      <Row gap="xs" wrap>
        <AppText variant="metadata" color="textMuted">
          {t('offer.paymentAndCustomer')}
        </AppText>
        <RatingSummary {...offer.customerRating} />
      </Row>
    </Column>
  );
}
