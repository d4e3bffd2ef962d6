import type { ReactElement } from 'react';

import {
  AppText,
  CircleButton,
  Column,
  QuantityStepper,
  Row,
  useIsNarrowLayout,
} from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { OrderLine } from '../../../redux/api';
import { DishImage } from '../../restaurant/components/DishImage';

type Props = {
  line: OrderLine;
  imageUrl?: string;
  /** The current unit price, when it differs from the line's snapshot. */
  newPrice?: number;
  isUnavailable: boolean;
  onQuantityChange: (qty: number) => void;
};

export function CartLineRow({
  line,
  imageUrl,
  newPrice,
  isUnavailable,
  onQuantityChange,
}: Props): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { nameSnapshot: name, priceSnapshot, qty } = line;
  return (
    <Row>
      {!isNarrow && <DishImage url={imageUrl} size={52} isDimmed={isUnavailable} />}
      <Column flex gap="none">
        <AppText variant="row" numberOfLines={3}>
          {name}
        </AppText>
        {isUnavailable ? (
          <AppText variant="label" color="danger">
            {t('food.checkout.unavailable')}
          </AppText>
        ) : (
          <AppText variant="label" color={newPrice === undefined ? 'textMuted' : 'warning'}>
            {formatMinorUnits((newPrice ?? priceSnapshot) * qty)}
          </AppText>
        )}
      </Column>
      {isUnavailable ? (
        <CircleButton
          icon="trash-2"
          variant="neutral"
          label={t('food.checkout.removeLine', { name })}
          onPress={() => onQuantityChange(0)}
        />
      ) : (
        <QuantityStepper itemName={name} value={qty} onChange={onQuantityChange} />
      )}
    </Row>
  );
}
