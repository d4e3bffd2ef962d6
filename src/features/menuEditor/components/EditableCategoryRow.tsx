import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, CircleButton, Row, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import { useUpdateMenuCategoryMutation, type MenuCategory } from '../../../redux/api';
import { spacing } from '../../../theme';
import { runAction } from '../../connection/runAction';
import { MoveButtons } from './MoveButtons';

type Props = { category: MenuCategory; index: number; siblingCount: number; isReordering: boolean };

export function EditableCategoryRow({
  category,
  index,
  siblingCount,
  isReordering,
}: Props): ReactElement {
  const navigation = useNavigation();
  const [updateMenuCategory] = useUpdateMenuCategoryMutation();
  const { id, name, items } = category;

  function openDishForm(): void {
    navigation.navigate('MenuItemForm', { categoryId: id });
  }

  return (
    <>
      <Row gap="sm" style={styles.row}>
        <TitleBlock
          variant="section"
          title={name}
          subtitle={t('restaurant.menu.dishCount', { count: items.length })}
        />
        {isReordering ? (
          <MoveButtons
            name={name}
            index={index}
            siblingCount={siblingCount}
            onMove={(sort) =>
              runAction(() => updateMenuCategory({ id, menuCategoryUpdate: { sort } }).unwrap())
            }
          />
        ) : (
          <>
            <CircleButton
              icon="edit-2"
              variant="neutral"
              label={t('restaurant.menu.edit', { name })}
              onPress={() => navigation.navigate('MenuCategoryForm', { categoryId: id })}
            />
            <CircleButton
              icon="plus"
              variant="primary"
              label={t('restaurant.menu.addDishTo', { name })}
              onPress={openDishForm}
            />
          </>
        )}
      </Row>
      {items.length === 0 && !isReordering && (
        <Button
          variant="soft"
          icon="plus"
          label={t('restaurant.menu.addDish')}
          onPress={openDishForm}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
});
