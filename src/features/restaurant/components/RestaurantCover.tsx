import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient, Illustration } from '../../../components';
import type { Restaurant } from '../../../redux/api';
import { gradients } from '../../../theme';
import { UploadedImage } from '../../photo/components/UploadedImage';
import { getCuisineIllustration } from '../cuisines';

type Props = { restaurant: Pick<Restaurant, 'cuisine' | 'imageUrl'>; height: number };

/** The restaurant's photo, or an illustration of its cuisine when it has none. */
export function RestaurantCover({ restaurant, height }: Props): ReactElement {
  return (
    <Gradient colors={gradients.peach} style={[styles.cover, { height }]}>
      {restaurant.imageUrl ? (
        <UploadedImage url={restaurant.imageUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <Illustration name={getCuisineIllustration(restaurant.cuisine)} size={height * 0.6} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
