import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, FilterChips, useRefreshControl } from '../../../components';
import { t } from '../../../i18n';
import type { MenuCategory, MenuItem } from '../../../redux/api';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { CART_BUTTON_INSET } from '../../cart/components/FloatingCartButton';
import { layOutMenu, type MenuEntry } from '../menuLayout';
import { useCategoryScroll } from '../useCategoryScroll';
import type { QuantityHandler } from '../useMenuCart';
import { DishRow } from './DishRow';

const CATEGORY_BAR = 'categoryBar';
const CATEGORY_BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.lg;
// Index 0 is the list header.
const STICKY_INDICES = [1];

type ListEntry = MenuEntry | typeof CATEGORY_BAR;

type Props = {
  categories: MenuCategory[];
  header: ReactElement;
  empty: ReactElement;
  onScroll: (offset: number) => void;
  onRefresh: () => Promise<unknown>;
  onItemPress: (item: MenuItem) => void;
  onQuantityChange?: QuantityHandler;
};

function getEntryKey(entry: ListEntry): string {
  return entry === CATEGORY_BAR ? entry : (entry.item ?? entry.category).id;
}

export function MenuList({
  categories,
  header,
  empty,
  onScroll,
  onRefresh,
  onItemPress,
  onQuantityChange,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList<ListEntry>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const entries = useMemo(() => layOutMenu(categories, fontScale), [categories, fontScale]);
  const categoryScroll = useCategoryScroll(listRef, entries, headerHeight);

  function renderEntry(entry: ListEntry): ReactElement {
    if (entry === CATEGORY_BAR) {
      return (
        <View style={styles.categoryBar}>
          <FilterChips
            label={t('food.menu.categories')}
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={categoryScroll.activeCategoryId}
            onChange={categoryScroll.scrollToCategory}
          />
        </View>
      );
    }
    const { category, item, height } = entry;
    return item ? (
      <DishRow
        item={item}
        height={height}
        onPress={onItemPress}
        onQuantityChange={onQuantityChange}
      />
    ) : (
      <AppText
        role="heading"
        variant="section"
        numberOfLines={1}
        style={[styles.heading, { height }]}
      >
        {category.name}
      </AppText>
    );
  }

  return (
    <FlatList<ListEntry>
      ref={listRef}
      testID="menu-list"
      data={entries.length === 0 ? [] : [CATEGORY_BAR, ...entries]}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => renderEntry(item)}
      getItemLayout={(_data, index) => {
        const entry = entries[index - 1];
        return entry
          ? {
              index,
              length: entry.height,
              offset: headerHeight + CATEGORY_BAR_HEIGHT + entry.offset,
            }
          : { index, length: CATEGORY_BAR_HEIGHT, offset: headerHeight };
      }}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      ListEmptyComponent={empty}
      stickyHeaderIndices={STICKY_INDICES}
      windowSize={5}
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        categoryScroll.trackScroll(nativeEvent);
        onScroll(nativeEvent.contentOffset.y);
      }}
      contentContainerStyle={{ paddingBottom: insets.bottom + CART_BUTTON_INSET }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  categoryBar: {
    height: CATEGORY_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
