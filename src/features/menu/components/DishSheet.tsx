import type { ReactElement, ReactNode } from 'react';

import { AppText, Button, Column, ModalSheet, Row } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { MenuItem } from '../../../redux/api';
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
  return (
    <ModalSheet
      visible
      title={item.name}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('common.done')} onPress={onClose} />}
    >
      <Column align="center">
        <DishImage url={item.imageUrl} size={200} />
      </Column>
      {Boolean(item.description) && <AppText color="textMuted">{item.description}</AppText>}
      <Row justify="space-between">
        <AppText variant="amount">{formatMinorUnits(item.price)}</AppText>
        <DishQuantity item={item} onChange={onQuantityChange} />
      </Row>
      {children}
    </ModalSheet>
  );
}
