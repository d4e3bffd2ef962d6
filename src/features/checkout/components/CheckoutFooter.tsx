import type { ReactElement } from 'react';

import { Button, Notice } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import { useAppDispatch } from '../../../redux/hooks';
import { cartLinesRemoved } from '../../../redux/slices/cartSlice';
import { PriceChangeNotice } from '../../job/components/PriceChangeNotice';
import { QuoteErrorNotice } from '../../job/components/QuoteErrorNotice';
import type { OrderCheckout } from '../useOrderCheckout';

export function CheckoutFooter({ checkout }: { checkout: OrderCheckout }): ReactElement {
  const dispatch = useAppDispatch();
  const { unavailableLines, total, quoteError } = checkout;

  if (unavailableLines.length > 0) {
    return (
      <>
        <Notice
          tone="danger"
          title={t('food.checkout.unavailableTitle', { count: unavailableLines.length })}
          message={unavailableLines.map((line) => line.nameSnapshot).join(', ')}
        />
        <Button
          variant="inverse"
          label={t('food.checkout.removeUnavailable')}
          onPress={() =>
            dispatch(cartLinesRemoved(unavailableLines.map((line) => line.menuItemId)))
          }
        />
      </>
    );
  }
  return (
    <>
      {quoteError ? <QuoteErrorNotice error={quoteError} onRetry={checkout.refetchQuote} /> : null}
      {checkout.hasPriceChanged && total !== undefined && <PriceChangeNotice total={total} />}
      <Button
        requiresConnection
        label={
          total === undefined
            ? t('food.checkout.place')
            : t('food.checkout.placeWithTotal', { total: formatMinorUnits(total) })
        }
        disabled={total === undefined}
        busy={checkout.isRequesting}
        onPress={checkout.submitOrder}
      />
    </>
  );
}
