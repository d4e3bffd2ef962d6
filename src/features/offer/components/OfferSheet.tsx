import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, CountdownRing, MapPanel, MapTopBar, RouteStops, Row } from '../../../components';
import { formatDuration, formatMeters, t } from '../../../i18n';
import type { Offer } from '../../../redux/api';
import { useOfferResponse } from '../useOfferResponse';
import { OfferAmounts } from './OfferAmounts';
import { OfferBadge } from './OfferBadge';
import { OfferFare } from './OfferFare';
import { OfferMap } from './OfferMap';
import { TopmostLayer } from './TopmostLayer';

type Props = { offer: Offer; receivedAtMs: number | undefined };

export function OfferSheet({ offer, receivedAtMs }: Props): ReactElement | null {
  const response = useOfferResponse(offer.id);
  const [panelHeight, setPanelHeight] = useState(0);
  if (!response.isPending) return null;

  const footer = (
    <Row>
      <Button
        label={t('offer.decline')}
        variant="neutral"
        requiresConnection
        busy={response.isDeclining}
        disabled={response.isAccepting}
        onPress={response.onDecline}
      />
      <Button
        label={t('offer.accept')}
        requiresConnection
        busy={response.isAccepting}
        disabled={response.isDeclining}
        onPress={response.onAccept}
        style={styles.acceptButton}
      />
    </Row>
  );

  return (
    <TopmostLayer label={t('offer.title')}>
      <OfferMap offer={offer} bottomInset={panelHeight} />
      <MapTopBar>
        <OfferBadge />
      </MapTopBar>
      <MapPanel footer={footer} maxHeightRatio={0.8} onHeightChange={setPanelHeight}>
        <Row>
          <OfferFare offer={offer} />
          <CountdownRing
            remainingMs={offer.expiresInMs}
            totalMs={offer.timeoutMs}
            receivedAtMs={receivedAtMs}
            onExpire={response.onExpire}
          />
        </Row>
        {offer.amountToPay > 0 && <OfferAmounts offer={offer} />}
        <RouteStops
          pickup={{
            title: offer.pickupText,
            subtitle: t('offer.pickupDistance', {
              distance: formatMeters(offer.pickupDistanceM),
              duration: formatDuration(offer.pickupEtaS),
            }),
          }}
          drop={{
            title: offer.dropText,
            subtitle: t('offer.tripDistance', {
              distance: formatMeters(offer.distanceM),
              duration: formatDuration(offer.durationS),
            }),
          }}
        />
      </MapPanel>
    </TopmostLayer>
  );
}

const styles = StyleSheet.create({
  acceptButton: { flex: 1 },
});
