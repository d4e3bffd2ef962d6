import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Button, ModalSheet, Row } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { MenuItem } from '../../../redux/api';
import { useAppSelector } from '../../../redux/hooks';
import { selectCartQuantity } from '../../../redux/slices/cartSlice';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { DishImage } from '../../restaurant/components/DishImage';
import type { QuantityHandler } from '../useMenuCart';
import { DishQuantity } from './DishQuantity';

type Props = {
  item: MenuItem;
  onQuantityChange?: QuantityHandler;
  onClose: () => void;
  children: ReactNode;
};

export function DishSheet({ item, onQuantityChange, onClose, children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const quantity = useAppSelector((state) => selectCartQuantity(state, item.id));
  const canAdd = onQuantityChange !== undefined && item.available && quantity === 0;
  return (
    <ModalSheet
      visible
      title={item.name}
      onClose={onClose}
      footer={
        canAdd ? (
          <Button label={t('food.menu.addToCart')} onPress={() => onQuantityChange(item, 1)} />
        ) : (
          <Button variant="neutral" label={t('common.done')} onPress={onClose} />
        )
      }
    >
      <DishImage url={item.imageUrl} size={height * 0.32} width="100%" />
      {Boolean(item.description) && <AppText color="textMuted">{item.description}</AppText>}
      <Row justify="space-between" style={styles.priceRow}>
        <AppText variant="amount">{formatMinorUnits(item.price)}</AppText>
        {canAdd ? null : <DishQuantity item={item} onChange={onQuantityChange} />}
      </Row>
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  priceRow: { minHeight: MIN_TOUCH_SIZE },
});
