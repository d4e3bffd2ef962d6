import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  AppText,
  FieldFrame,
  FilterChips,
  FormTextField,
  ListGroup,
  ListRow,
  requireText,
  Toggle,
} from '../../../components';
import { getHostSettings, t } from '../../../i18n';
import type { MenuCategory } from '../../../redux/api';
import { PhotoField } from '../../photo/components/PhotoField';
import { validatePriceText, type DishValues } from '../dishValues';

type Props = {
  control: Control<DishValues>;
  categories: MenuCategory[];
  onUploadingChange: (isUploading: boolean) => void;
};

export function DishFields({ control, categories, onUploadingChange }: Props): ReactElement {
  const { field: photo } = useController({ control, name: 'imageUrl' });
  const { field: category } = useController({ control, name: 'categoryId' });
  const { field: availability } = useController({ control, name: 'available' });
  return (
    <>
      <PhotoField
        label={t('restaurant.dish.photo')}
        value={photo.value ?? undefined}
        height={photo.value ? 248 : undefined}
        onChange={(url) => photo.onChange(url ?? null)}
        onUploadingChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('restaurant.dish.name')}
        placeholder={t('restaurant.dish.namePlaceholder')}
        maxLength={100}
        rules={{ validate: requireText }}
      />
      <FormTextField
        control={control}
        name="priceText"
        label={t('restaurant.dish.price')}
        inputMode="decimal"
        maxLength={20}
        leading={<AppText variant="button">{getHostSettings().currencySymbol}</AppText>}
        rules={{ validate: validatePriceText }}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('restaurant.dish.description')}
        placeholder={t('restaurant.dish.descriptionPlaceholder')}
        maxLength={500}
      />
      <FieldFrame label={t('restaurant.dish.category')}>
        <FilterChips
          label={t('restaurant.dish.category')}
          options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <ListGroup>
        <ListRow
          title={t('restaurant.dish.available')}
          subtitle={t('restaurant.dish.availableDetail')}
          trailing={
            <Toggle
              label={t('restaurant.dish.available')}
              value={availability.value}
              onChange={availability.onChange}
            />
          }
        />
      </ListGroup>
    </>
  );
}
