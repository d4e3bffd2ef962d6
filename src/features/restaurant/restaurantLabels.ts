import { formatDecimal, formatMeters, formatMinorUnits, t } from '../../i18n';
import type { Restaurant } from '../../redux/api';

export function getOpenLabel(isOpen: boolean): string {
  return t(isOpen ? 'food.open' : 'food.closed');
}

/** Returns a text such as "Pizza · 1.0 km · $38 delivery". */
export function getRestaurantSubtitle({ cuisine, distanceM, deliveryFee }: Restaurant): string {
  const parts = [cuisine];
  if (distanceM !== undefined) {
    parts.push(formatMeters(distanceM));
  }
  if (deliveryFee !== undefined) {
    parts.push(t('food.deliveryFeeAmount', { fee: formatMinorUnits(deliveryFee) }));
  }
  return parts.join(' · ');
}

export function getRestaurantAccessibleName(restaurant: Restaurant): string {
  const { average, count } = restaurant.rating;
  const ratingText =
    average === undefined
      ? t('common.new')
      : t('common.rating.summary', { average: formatDecimal(average, 1), count });
  return [
    restaurant.name,
    getOpenLabel(restaurant.isOpen),
    ratingText,
    getRestaurantSubtitle(restaurant),
    restaurant.matchedDish,
  ]
    .filter(Boolean)
    .join(', ');
}
