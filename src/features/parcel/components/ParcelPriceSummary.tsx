import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Illustration, Row, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import { PriceChangeNotice } from '../../job/components/PriceChangeNotice';
import { QuoteErrorNotice } from '../../job/components/QuoteErrorNotice';
import { getRouteSummary } from '../../job/jobLabels';
import type { ParcelBooking } from '../useParcelBooking';

export function ParcelPriceSummary({ booking }: { booking: ParcelBooking }): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { quote, total, quoteError, refetchQuote, hasPriceChanged } = booking;
  if (quoteError && !quote) {
    return <QuoteErrorNotice error={quoteError} onRetry={refetchQuote} />;
  }
  if (hasPriceChanged && total !== undefined) {
    return <PriceChangeNotice total={total} />;
  }
  // Leaves room for the focused field on a small screen.
  if (isKeyboardVisible) return null;
  return (
    <Row>
      <Illustration name="cash" size={32} />
      <TitleBlock
        variant="label"
        title={t('parcel.recipientPays')}
        subtitle={quote ? getRouteSummary(quote) : t('parcel.noRoute')}
      />
    </Row>
  );
}
