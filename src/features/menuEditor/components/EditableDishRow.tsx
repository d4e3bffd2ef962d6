import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Row,
  Surface,
  TitleBlock,
  Toggle,
  Touchable,
  useIsNarrowLayout,
  useIsOffline,
} from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import { useUpdateMenuItemMutation, type MenuItem, type MenuItemUpdate } from '../../../redux/api';
import { spacing } from '../../../theme';
import { runAction } from '../../connection/runAction';
import { DishImage } from '../../restaurant/components/DishImage';
import { MoveButtons } from './MoveButtons';

type Props = { item: MenuItem; index: number; siblingCount: number; isReordering: boolean };

export function EditableDishRow({ item, index, siblingCount, isReordering }: Props): ReactElement {
  const navigation = useNavigation();
  const imageSize = useIsNarrowLayout() ? 40 : 56;
  const isOffline = useIsOffline();
  const [updateMenuItem, { isLoading }] = useUpdateMenuItemMutation();
  const { id, categoryId, name, available } = item;
  const price = formatMinorUnits(item.price);
  const subtitle = available ? price : `${price} · ${t('food.soldOut')}`;

  function saveChange(menuItemUpdate: MenuItemUpdate): void {
    void runAction(() => updateMenuItem({ id, menuItemUpdate }).unwrap());
  }

  return (
    <Surface padding="md">
      <Row gap="sm">
        <Touchable
          label={`${t('restaurant.menu.edit', { name })}, ${subtitle}`}
          style={styles.link}
          onPress={() => navigation.navigate('MenuItemForm', { categoryId, itemId: id })}
        >
          <DishImage url={item.imageUrl} size={imageSize} isDimmed={!available} />
          <TitleBlock title={name} subtitle={subtitle} numberOfLines={2} />
        </Touchable>
        {isReordering ? (
          <MoveButtons
            name={name}
            index={index}
            siblingCount={siblingCount}
            onMove={(sort) => saveChange({ sort })}
          />
        ) : (
          <Toggle
            label={t('restaurant.menu.availability', { name })}
            value={available}
            disabled={isOffline || isLoading}
            onChange={(value) => saveChange({ available: value })}
          />
        )}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
