import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DeleteButton, FormScaffold } from '../../../components';
import { t } from '../../../i18n';
import {
  useCreateMenuItemMutation,
  useDeleteMenuItemMutation,
  useUpdateMenuItemMutation,
  type MenuCategory,
  type MenuItem,
} from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { createDishValues, toMenuItemInput, type DishValues } from '../dishValues';
import { DishFields } from './DishFields';

type Props = {
  categories: MenuCategory[];
  categoryId: string;
  /** The item to edit. Absent when adding one. */
  item?: MenuItem;
};

export function DishForm({ categories, categoryId, item }: Props): ReactElement {
  const navigation = useNavigation();
  const [createMenuItem] = useCreateMenuItemMutation();
  const [updateMenuItem] = useUpdateMenuItemMutation();
  const [deleteMenuItem, deletion] = useDeleteMenuItemMutation();
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createDishValues(categoryId, item),
  });
  const isDeleting = deletion.isLoading || deletion.isSuccess;

  async function saveDish(values: DishValues): Promise<void> {
    const input = toMenuItemInput(values);
    if (item) {
      const menuItemUpdate = { ...input, imageUrl: values.imageUrl, categoryId: values.categoryId };
      await updateMenuItem({ id: item.id, menuItemUpdate }).unwrap();
    } else {
      await createMenuItem({ id: values.categoryId, menuItemInput: input }).unwrap();
    }
    navigation.goBack();
  }

  async function deleteDish(id: string): Promise<void> {
    await deleteMenuItem(id).unwrap();
    navigation.goBack();
  }

  return (
    <FormScaffold
      title={t(item ? 'restaurant.dish.editTitle' : 'restaurant.dish.newTitle')}
      actions={
        item && (
          <DeleteButton
            label={t('restaurant.dish.delete')}
            title={t('restaurant.deleteTitle', { name: item.name })}
            message={t('restaurant.dish.deleteMessage')}
            busy={isDeleting}
            onConfirm={() => runAction(() => deleteDish(item.id))}
          />
        )
      }
      submitLabel={t(item ? 'common.save' : 'restaurant.dish.add')}
      submitDisabled={isUploading}
      isDirty={formState.isDirty && !isDeleting}
      isSubmitting={formState.isSubmitting}
      onSubmit={() => runAction(handleSubmit(saveDish))}
    >
      <DishFields control={control} categories={categories} onUploadingChange={setIsUploading} />
    </FormScaffold>
  );
}
