import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  DeleteButton,
  FormIntro,
  FormScaffold,
  FormTextField,
  OptionTiles,
  requireText,
} from '../../../components';
import { t } from '../../../i18n';
import {
  useCreateMenuCategoryMutation,
  useDeleteMenuCategoryMutation,
  useUpdateMenuCategoryMutation,
  type MenuCategory,
  type MenuCategoryInput,
} from '../../../redux/api';
import { runAction } from '../../connection/runAction';

const SUGGESTIONS = [
  { key: 'starters', illustration: 'salad' },
  { key: 'mains', illustration: 'pasta' },
  { key: 'desserts', illustration: 'dessert' },
  { key: 'drinks', illustration: 'coffee' },
] as const;

type Props = {
  restaurantId: string;
  /** The category to edit. Absent when adding one. */
  category?: MenuCategory;
};

function describeDeletion({ items }: MenuCategory): string {
  return items.length === 0
    ? t('restaurant.category.deleteEmptyMessage')
    : t('restaurant.category.deleteMessage', { count: items.length });
}

export function CategoryForm({ restaurantId, category }: Props): ReactElement {
  const navigation = useNavigation();
  const [createMenuCategory] = useCreateMenuCategoryMutation();
  const [updateMenuCategory] = useUpdateMenuCategoryMutation();
  const [deleteMenuCategory, deletion] = useDeleteMenuCategoryMutation();
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { name: category?.name ?? '' },
  });
  const name = useWatch({ control, name: 'name' });
  const isDeleting = deletion.isLoading || deletion.isSuccess;

  async function saveCategory(values: MenuCategoryInput): Promise<void> {
    const input = { name: values.name.trim() };
    const request = category
      ? updateMenuCategory({ id: category.id, menuCategoryUpdate: input })
      : createMenuCategory({ id: restaurantId, menuCategoryInput: input });
    await request.unwrap();
    navigation.goBack();
  }

  async function deleteCategory(id: string): Promise<void> {
    await deleteMenuCategory(id).unwrap();
    navigation.goBack();
  }

  return (
    <FormScaffold
      title={t(category ? 'restaurant.category.editTitle' : 'restaurant.category.newTitle')}
      actions={
        category && (
          <DeleteButton
            label={t('restaurant.category.delete')}
            title={t('restaurant.deleteTitle', { name: category.name })}
            message={describeDeletion(category)}
            busy={isDeleting}
            onConfirm={() => runAction(() => deleteCategory(category.id))}
          />
        )
      }
      submitLabel={t(category ? 'common.save' : 'restaurant.menu.addCategory')}
      isDirty={formState.isDirty && !isDeleting}
      isSubmitting={formState.isSubmitting}
      onSubmit={() => runAction(handleSubmit(saveCategory))}
    >
      <FormIntro
        illustration="clipboard"
        title={t('restaurant.category.introTitle')}
        message={t('restaurant.category.introMessage')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('restaurant.category.name')}
        maxLength={100}
        rules={{ validate: requireText }}
      />
      <OptionTiles
        label={t('restaurant.category.suggestions')}
        options={SUGGESTIONS.map(({ key, illustration }) => {
          const label = t(`restaurant.category.suggestion.${key}`);
          return { value: label, label, illustration };
        })}
        value={name}
        onChange={(value) => setValue('name', value, { shouldDirty: true, shouldValidate: true })}
      />
    </FormScaffold>
  );
}
