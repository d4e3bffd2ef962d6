import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';

import { profileRenders } from '../../../../test/profileRenders';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton, pressControl } from '../../../../test/userActions';
import type { MenuItem, Restaurant } from '../../../redux/api';
import { MenuBrowser } from '../components/MenuBrowser';
import { layOutMenu } from '../menuLayout';

const RESTAURANT: Restaurant = {
  id: 'restaurant-1',
  name: 'Horno del Sur',
  cuisine: 'Pizza',
  addressText: 'Sarandí 600',
  lat: -34.9,
  lng: -56.2,
  isOpen: true,
  suspended: false,
  rating: { count: 0 },
  distanceM: 1000,
  deliveryFee: 3800,
};
const VIEWPORT = { width: 390, height: 700 };

type Options = { restaurant?: Partial<Restaurant>; item?: Partial<MenuItem> };

/** Renders "Dish 0" to "Dish 499" in "Category 0" to "Category 9". */
async function renderMenu({ restaurant, item }: Options = {}) {
  const categories = Array.from({ length: 10 }, (_, categoryIndex) => ({
    id: `category-${categoryIndex}`,
    restaurantId: RESTAURANT.id,
    name: `Category ${categoryIndex}`,
    sort: categoryIndex,
    items: Array.from({ length: 50 }, (_item, sort) => ({
      id: `item-${categoryIndex}-${sort}`,
      categoryId: `category-${categoryIndex}`,
      name: `Dish ${categoryIndex * 50 + sort}`,
      price: 10_000,
      available: true,
      sort,
      ...item,
    })),
  }));
  await renderWithProviders(
    <MenuBrowser
      restaurant={{ ...RESTAURANT, ...restaurant }}
      menu={{ categories }}
      onRefresh={jest.fn()}
    />,
  );
  const entries = layOutMenu(categories, Dimensions.get('window').fontScale);
  return { categoryOffsets: entries.filter((entry) => !entry.item).map((entry) => entry.offset) };
}

function scrollTo(y = 0) {
  const list = screen.getByTestId('menu-list');
  const contentSize = { ...VIEWPORT, height: 100_000 };
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: VIEWPORT },
  });
}

describe('menu rendering', () => {
  it('re-renders only the row and the cart button on a quantity change', async () => {
    const renderedIds = profileRenders();
    await renderMenu();
    await pressButton('Add Dish 0');
    await pressButton('Add Dish 1');
    renderedIds.clear();

    await pressButton('Add Dish 1');

    expect([...renderedIds]).toEqual(['text 2', 'text 3', 'text View cart', 'text $300']);
  });

  it('mounts only the first rows of 500 items', async () => {
    await renderMenu();

    expect(screen.getAllByText(/^Dish \d+$/).length).toBeLessThanOrEqual(10);
  });

  it('mounts only the rows around the scroll position', async () => {
    const { categoryOffsets } = await renderMenu();

    scrollTo(categoryOffsets[5]);

    await screen.findByText('Dish 250');
    expect(screen.getAllByText(/^Dish \d+$/).length).toBeLessThanOrEqual(40);
  });
});

describe('categories', () => {
  it('scrolls to a pressed category whose rows are not mounted', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    const { categoryOffsets } = await renderMenu();

    await pressControl('radio', 'Category 7');

    expect(scrollToOffset).toHaveBeenCalledWith(
      expect.objectContaining({ offset: categoryOffsets[7] }),
    );
  });

  it('selects the category at the scroll position', async () => {
    const { categoryOffsets } = await renderMenu();

    scrollTo(categoryOffsets[3]);

    expect(
      await screen.findByRole('radio', { name: 'Category 3', checked: true }),
    ).toBeOnTheScreen();
  });
});

describe('dish sheet', () => {
  it('adds the dish to the cart', async () => {
    await renderMenu();

    await pressButton('Dish 2, $100');
    await pressButton('Add to cart');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'View cart, 1 item, $100' })).toBeOnTheScreen();
  });
});

describe('view-only states', () => {
  it.each<[string, Options]>([
    ['Sold out', { item: { available: false } }],
    ['Closed right now', { restaurant: { isOpen: false } }],
    ['Too far to deliver', { restaurant: { deliveryFee: undefined } }],
  ])('shows "%s" and no Add button', async (expectedText, options) => {
    await renderMenu(options);

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Dish 0' })).not.toBeOnTheScreen();
  });
});
