import type { IllustrationName } from '../../components';
import { normalizeSearchText, t } from '../../i18n';
import type { Restaurant } from '../../redux/api';

// A restaurant's cuisine is free text, so each pattern covers English and Spanish words.
const KNOWN_CUISINES = [
  { name: 'pizza', pattern: /pizz/ },
  { name: 'burger', pattern: /burg/ },
  { name: 'grill', pattern: /grill|parrill|asado|steak|barbecue|bbq/ },
  { name: 'sushi', pattern: /sushi|japan|japon/ },
  { name: 'salad', pattern: /salad|veg|health|salud/ },
  { name: 'bakery', pattern: /baker|panader|confiter|pastr/ },
  { name: 'pasta', pattern: /pasta|italia/ },
  { name: 'empanada', pattern: /empanada/ },
  { name: 'taco', pattern: /taco|mexic/ },
  { name: 'noodles', pattern: /noodle|ramen|wok|chin|thai|asia/ },
  { name: 'sandwich', pattern: /sandwich|chivit/ },
  { name: 'coffee', pattern: /coffee|cafe/ },
  { name: 'dessert', pattern: /dessert|postre|cake/ },
  { name: 'iceCream', pattern: /ice cream|helad|gelat/ },
] as const;

export function getCuisineIllustration(cuisine: string): IllustrationName {
  const text = normalizeSearchText(cuisine);
  return KNOWN_CUISINES.find(({ pattern }) => pattern.test(text))?.name ?? 'plate';
}

export function listCuisineSuggestions(): string[] {
  return KNOWN_CUISINES.map(({ name }) => t(`food.cuisine.${name}`));
}

/** Lists the cuisines of `restaurants` in order of appearance, ignoring case and accents. */
export function listDistinctCuisines(restaurants: Pick<Restaurant, 'cuisine'>[]): string[] {
  const cuisines = restaurants.map(({ cuisine }) => cuisine);
  const keys = cuisines.map(normalizeSearchText);
  return cuisines.filter((cuisine, index) => keys.indexOf(normalizeSearchText(cuisine)) === index);
}
