import type { ReactElement } from 'react';

import { Divider, IllustrationTile, Row, Surface, TitleBlock } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { CallButton } from '../../job/components/CallButton';
import { NoteQuote } from '../../job/components/NoteQuote';
import { OrderLines } from '../../job/components/OrderLines';
import { AcceptCountdown } from './AcceptCountdown';
import { CourierStatusPill } from './CourierStatusPill';
import { OrderActions } from './OrderActions';
import { OrderHeading } from './OrderHeading';

type Props = { order: Job; receivedAtMs: number; onDecline: () => void };

export function ActiveOrderCard({ order, receivedAtMs, onDecline }: Props): ReactElement {
  const { food, driver, status } = order;
  return (
    <Surface variant={status === 'placed' ? 'highlighted' : 'outlined'} gap="md">
      <Row wrap gap="sm" justify="space-between">
        <OrderHeading order={order} />
        {food?.acceptWithinMs === undefined ? (
          <CourierStatusPill order={order} />
        ) : (
          <AcceptCountdown remainingMs={food.acceptWithinMs} receivedAtMs={receivedAtMs} />
        )}
      </Row>
      {food && status !== 'picked_up' && (
        <>
          <OrderLines lines={food.lines} />
          <NoteQuote note={food.note} />
          {driver && (
            <>
              <Divider />
              <Row>
                <IllustrationTile name="bike" size={44} tone="success" />
                <TitleBlock
                  title={driver.name}
                  subtitle={t('restaurant.orders.courierPays', {
                    amount: formatMinorUnits(food.subtotal),
                  })}
                />
                <CallButton name={driver.name} phone={driver.phone} />
              </Row>
            </>
          )}
        </>
      )}
      <OrderActions order={order} onDecline={onDecline} />
    </Surface>
  );
}
