import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';

import { FormPlaceholder } from '../../components';
import { RestaurantForm } from '../../features/ownRestaurant/components/RestaurantForm';
import { useOpenRoleHome } from '../../features/session/useOpenRoleHome';
import { useProfile } from '../../features/session/useProfile';
import { t } from '../../i18n';
import {
  useCreateRestaurantMutation,
  useGetRestaurantQuery,
  useUpdateRestaurantMutation,
  type RestaurantInput,
} from '../../redux/api';

export function RestaurantFormScreen(): ReactElement {
  const navigation = useNavigation();
  const openRoleHome = useOpenRoleHome();
  // The id at mount: registering adds one to the profile, which must not switch the form to editing.
  const [id] = useState(useProfile().restaurantId);
  const query = useGetRestaurantQuery(id === undefined ? skipToken : { id });
  const [createRestaurant] = useCreateRestaurantMutation();
  const [updateRestaurant] = useUpdateRestaurantMutation();

  async function saveRestaurant(input: RestaurantInput): Promise<void> {
    if (id === undefined) {
      await createRestaurant(input).unwrap();
      openRoleHome('restaurant');
    } else {
      const restaurantUpdate = { ...input, imageUrl: input.imageUrl ?? null };
      await updateRestaurant({ id, restaurantUpdate }).unwrap();
      navigation.goBack();
    }
  }

  if (id !== undefined && !query.data) {
    return (
      <FormPlaceholder
        title={t('restaurant.details.editTitle')}
        isError={query.isError}
        onRetry={query.refetch}
      />
    );
  }
  return <RestaurantForm restaurant={query.data} onSave={saveRestaurant} />;
}
