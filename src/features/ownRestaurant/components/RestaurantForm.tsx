import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { FormIntro, FormScaffold, FormTextField, requireText } from '../../../components';
import { t } from '../../../i18n';
import type { Restaurant, RestaurantInput } from '../../../redux/api';
import type { AddressDraft } from '../../../redux/slices/addressDraftsSlice';
import { FormAddressField } from '../../address/components/FormAddressField';
import { runAction } from '../../connection/runAction';
import { PhotoField } from '../../photo/components/PhotoField';
import { listCuisineSuggestions } from '../../restaurant/cuisines';
import { CuisineCircles } from '../../restaurant/components/CuisineCircles';

type Values = {
  name: string;
  cuisine: string;
  address: AddressDraft | undefined;
  imageUrl: string | null;
};

type Props = {
  /** The restaurant to edit. Absent when registering one. */
  restaurant?: Restaurant;
  onSave: (input: RestaurantInput) => Promise<void>;
};

function createValues(restaurant?: Restaurant): Values {
  if (!restaurant) {
    return { name: '', cuisine: '', address: undefined, imageUrl: null };
  }
  const { name, cuisine, addressText: text, lat, lng, imageUrl = null } = restaurant;
  return { name, cuisine, address: { text, lat, lng }, imageUrl };
}

export function RestaurantForm({ restaurant, onSave }: Props): ReactElement {
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: createValues(restaurant),
  });
  const cuisine = useWatch({ control, name: 'cuisine' });
  const photo = useController({ control, name: 'imageUrl' });

  async function saveRestaurant(values: Values): Promise<void> {
    if (!values.address) return;
    await onSave({
      name: values.name.trim(),
      cuisine: values.cuisine.trim(),
      addressText: values.address.text,
      lat: values.address.lat,
      lng: values.address.lng,
      imageUrl: values.imageUrl ?? undefined,
    });
  }

  return (
    <FormScaffold
      title={t(restaurant ? 'restaurant.details.editTitle' : 'restaurant.details.registerTitle')}
      submitLabel={t(restaurant ? 'common.save' : 'restaurant.details.register')}
      submitDisabled={isUploading}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={() => runAction(handleSubmit(saveRestaurant))}
    >
      {!restaurant && (
        <FormIntro
          illustration="cooking"
          title={t('restaurant.details.introTitle')}
          message={t('restaurant.details.introMessage')}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('restaurant.details.name')}
        placeholder={t('restaurant.details.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={100}
        rules={{ validate: requireText }}
      />
      <FormTextField
        control={control}
        name="cuisine"
        label={t('restaurant.details.cuisine')}
        placeholder={t('restaurant.details.cuisinePlaceholder')}
        maxLength={60}
        rules={{ validate: requireText }}
      />
      <CuisineCircles
        cuisines={listCuisineSuggestions()}
        value={cuisine}
        onChange={(value) =>
          setValue('cuisine', value, { shouldDirty: true, shouldValidate: formState.isSubmitted })
        }
      />
      <FormAddressField
        control={control}
        name="address"
        field="restaurant"
        label={t('restaurant.details.address')}
        hint={t('restaurant.details.addressHint')}
      />
      <PhotoField
        label={t('restaurant.details.photo')}
        value={photo.field.value ?? undefined}
        onChange={(url) => photo.field.onChange(url ?? null)}
        onUploadingChange={setIsUploading}
      />
    </FormScaffold>
  );
}
