import type { ReactElement } from 'react';

import { useGetDriverProfileQuery, useListOffersQuery, useReceivedAt } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { useScreenAwake } from '../../alerts/useScreenAwake';
import { useProfile } from '../../session/useProfile';
import { OfferSheet } from './OfferSheet';

/** Keeps an online driver's screen awake, and shows the pending offer above any role and screen. */
export function OfferOverlay(): ReactElement | null {
  const { roles } = useProfile();
  const hasDriverRole = roles.includes('driver') || roles.includes('partner');
  const { data: driver } = useGetDriverProfileQuery(undefined, { skip: !hasDriverRole });
  const offersQuery = useListOffersQuery(undefined, { skip: !driver?.online });
  const receivedAtMs = useReceivedAt(offersQuery);
  useScreenAwake(driver?.online === true);

  const offer = offersQuery.currentData?.items[0];
  if (!offer) return null;

  return (
    <AccentProvider accent="driver">
      <OfferSheet key={offer.id} offer={offer} receivedAtMs={receivedAtMs} />
    </AccentProvider>
  );
}
