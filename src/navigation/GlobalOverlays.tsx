import type { ReactElement } from 'react';

import { useUpdateToasts } from '../features/alerts/useUpdateToasts';
import { OfferOverlay } from '../features/offer/components/OfferOverlay';
import { IncomingOrderMonitor } from '../features/orders/components/IncomingOrderMonitor';

/** What a signed-in user must see on any screen of any role. */
export function GlobalOverlays(): ReactElement {
  useUpdateToasts();
  return (
    <>
      <IncomingOrderMonitor />
      <OfferOverlay />
    </>
  );
}
