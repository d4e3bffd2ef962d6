import {
  formatMinorUnits,
  formatPriceInput,
  getMinorUnitsPerUnit,
  parseMinorUnits,
  t,
} from '../../i18n';
import type { MenuItem, MenuItemInput } from '../../redux/api';

/** The maximum of `MenuItemInput.price`, in minor units. */
const MAX_PRICE = 100_000_000_000;

export type DishValues = {
  name: string;
  description: string;
  priceText: string;
  available: boolean;
  categoryId: string;
  imageUrl: string | null;
};

export function createDishValues(categoryId: string, item?: MenuItem): DishValues {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    priceText: item ? formatPriceInput(item.price) : '',
    available: item?.available ?? true,
    categoryId,
    imageUrl: item?.imageUrl ?? null,
  };
}

/** A react-hook-form validator for a price of at least one whole currency unit. */
export function validatePriceText(text: string): true | string {
  const price = parseMinorUnits(text);
  const minPrice = getMinorUnitsPerUnit();
  if (price === null) {
    return t('restaurant.dish.priceInvalid');
  }
  if (price < minPrice) {
    return t('restaurant.dish.priceTooLow', { minimum: formatMinorUnits(minPrice) });
  }
  return price <= MAX_PRICE || t('restaurant.dish.priceTooHigh');
}

/** Converts `values` whose `priceText` has passed `validatePriceText`. */
export function toMenuItemInput(values: DishValues): MenuItemInput {
  return {
    name: values.name.trim(),
    description: values.description.trim(),
    price: parseMinorUnits(values.priceText) ?? 0,
    available: values.available,
    imageUrl: values.imageUrl ?? undefined,
  };
}
