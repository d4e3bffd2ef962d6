import type { ReactElement } from 'react';

import { Pill, QuantityStepper } from '../../../components';
import { t } from '../../../i18n';
import type { MenuItem } from '../../../redux/api';
import { useAppSelector } from '../../../redux/hooks';
import { selectCartQuantity } from '../../../redux/slices/cartSlice';
import type { QuantityHandler } from '../useMenuCart';

type Props = {
  item: MenuItem;
  /** Absent when the menu is view-only. */
  onChange?: QuantityHandler;
};

export function DishQuantity({ item, onChange }: Props): ReactElement | null {
  const quantity = useAppSelector((state) => selectCartQuantity(state, item.id));
  if (!item.available) {
    return <Pill tone="neutral" label={t('food.soldOut')} />;
  }
  if (!onChange) {
    return null;
  }
  return (
    <QuantityStepper
      itemName={item.name}
      value={quantity}
      onChange={(qty) => onChange(item, qty)}
    />
  );
}
