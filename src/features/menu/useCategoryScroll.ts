import { useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { findCategoryAt, type MenuEntry } from './menuLayout';

type CategoryScroll = {
  activeCategoryId: string;
  scrollToCategory: (categoryId: string) => void;
  trackScroll: (event: NativeScrollEvent) => void;
};

/** Keeps the selected category and the scroll position of `listRef` consistent. */
export function useCategoryScroll(
  listRef: RefObject<FlatList | null>,
  entries: MenuEntry[],
  headerHeight: number,
): CategoryScroll {
  const isMotionReduced = useReducedMotion();
  const [categoryId, setCategoryId] = useState<string>();
  const requestedOffset = useRef(0);

  function scrollToCategory(id: string): void {
    requestedOffset.current = entries.find(({ category }) => category.id === id)?.offset ?? 0;
    setCategoryId(id);
    listRef.current?.scrollToOffset({
      offset: headerHeight + requestedOffset.current,
      animated: !isMotionReduced,
    });
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const scrolledOffset = contentOffset.y - headerHeight;
    // The list can end before a requested category reaches the top; that category stays selected.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const offset = isAtEnd ? Math.max(scrolledOffset, requestedOffset.current) : scrolledOffset;
    setCategoryId(findCategoryAt(entries, offset)?.id);
  }

  return {
    activeCategoryId: categoryId ?? entries[0]?.category.id ?? '',
    scrollToCategory,
    trackScroll,
  };
}
