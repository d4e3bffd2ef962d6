import type { ImageRequireSource } from 'react-native';

import type { Theme } from '../../theme';
import type { MarkerKind } from '../mapAdapter';

const pickupImages: Record<Theme['hue'], ImageRequireSource> = {
  violet: require('../../../assets/markers/violetPickup.png'),
  blue: require('../../../assets/markers/bluePickup.png'),
  orange: require('../../../assets/markers/orangePickup.png'),
  green: require('../../../assets/markers/greenPickup.png'),
  teal: require('../../../assets/markers/tealPickup.png'),
};

const fixedColorImages: Record<Exclude<MarkerKind, 'pickup'>, ImageRequireSource> = {
  drop: require('../../../assets/markers/drop.png'),
  car: require('../../../assets/markers/car.png'),
  ownCar: require('../../../assets/markers/ownCar.png'),
  courier: require('../../../assets/markers/courier.png'),
  ownCourier: require('../../../assets/markers/ownCourier.png'),
};

export function getMarkerImage(kind: MarkerKind, hue: Theme['hue']): ImageRequireSource {
  return kind === 'pickup' ? pickupImages[hue] : fixedColorImages[kind];
}
