import type { ReactElement } from 'react';

import {
  AmountRow,
  Divider,
  Illustration,
  Row,
  Skeleton,
  SkeletonGroup,
  Surface,
  TitleBlock,
} from '../../../components';
import { formatMeters, t } from '../../../i18n';
import type { Quote } from '../../../redux/api';

type Props = { quote: Quote | undefined; isLoading: boolean };

export function CheckoutAmounts({ quote, isLoading }: Props): ReactElement {
  return (
    <Surface gap="md">
      {quote?.food && (
        <>
          <AmountRow label={t('job.amounts.subtotal')} amount={quote.food.subtotal} />
          <AmountRow
            label={t('food.checkout.deliveryFee', { distance: formatMeters(quote.distanceM) })}
            amount={quote.food.deliveryFee}
          />
          <AmountRow emphasized label={t('common.total')} amount={quote.food.total} />
          <Divider />
        </>
      )}
      {isLoading && (
        <SkeletonGroup>
          <Skeleton height={20} />
          <Skeleton height={20} />
          <Skeleton height={36} />
        </SkeletonGroup>
      )}
      <Row>
        <Illustration name="cash" size={36} />
        <TitleBlock
          title={t('food.checkout.payCash')}
          subtitle={t('food.checkout.payCashDetail')}
        />
      </Row>
    </Surface>
  );
}
