import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Surface, useIsNarrowLayout } from '../../../components';
import { formatMinorUnits } from '../../../i18n';
import type { MenuItem } from '../../../redux/api';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { DishImage } from '../../restaurant/components/DishImage';
import { DISH_TEXT_LINE_COUNT } from '../menuLayout';
import type { QuantityHandler } from '../useMenuCart';
import { DishQuantity } from './DishQuantity';

const STEPPER_WIDTH = 96;

type Props = {
  item: MenuItem;
  height: number;
  onPress: (item: MenuItem) => void;
  onQuantityChange?: QuantityHandler;
};

export const DishRow = memo(function DishRow({
  item,
  height,
  onPress,
  onQuantityChange,
}: Props): ReactElement {
  const imageSize = useIsNarrowLayout() ? 64 : 92;
  const price = formatMinorUnits(item.price);
  const textColor = item.available ? 'text' : 'textMuted';
  return (
    <View style={[styles.row, { height }]}>
      <Surface
        padding="md"
        gap="md"
        style={styles.card}
        label={[item.name, price, item.description].filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
      >
        <DishImage url={item.imageUrl} size={imageSize} isDimmed={!item.available} />
        <View style={styles.text}>
          <AppText variant="metadata" color="textMuted" numberOfLines={DISH_TEXT_LINE_COUNT}>
            <AppText variant="row" color={textColor}>
              {item.name}
            </AppText>
            {item.description && `\n${item.description}`}
          </AppText>
          <AppText
            variant="button"
            color={textColor}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.price}
          >
            {price}
          </AppText>
        </View>
      </Surface>
      {/* A sibling of the card, because screen readers cannot focus a button inside a button. */}
      <View style={styles.quantity}>
        <DishQuantity item={item} onChange={onQuantityChange} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
  price: { marginRight: STEPPER_WIDTH },
  quantity: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.md + 6,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
