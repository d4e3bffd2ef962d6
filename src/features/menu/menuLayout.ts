import type { MenuCategory, MenuItem } from '../../redux/api';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, typography } from '../../theme';

export const DISH_TEXT_LINE_COUNT = 3;

/** A category heading, or one of the category's items. `offset` is relative to the first entry. */
export type MenuEntry = { category: MenuCategory; item?: MenuItem; offset: number; height: number };

/**
 * Flattens `categories` into list entries with fixed heights, so that the list can scroll to a
 * category whose rows are not mounted.
 */
export function layOutMenu(categories: MenuCategory[], fontScale: number): MenuEntry[] {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const headingHeight = Math.ceil(typography.section.lineHeight * textScale) + spacing.lg;
  const dishTextHeight = Math.ceil(typography.row.lineHeight * textScale) * DISH_TEXT_LINE_COUNT;
  const dishHeight = dishTextHeight + MIN_TOUCH_SIZE + spacing.lg + spacing.md;

  const entries: MenuEntry[] = [];
  let offset = 0;
  for (const category of categories) {
    entries.push({ category, offset, height: headingHeight });
    offset += headingHeight;
    for (const item of category.items) {
      entries.push({ category, item, offset, height: dishHeight });
      offset += dishHeight;
    }
  }
  return entries;
}

/** Returns the category of the first entry that is at least half visible below `offset`. */
export function findCategoryAt(entries: MenuEntry[], offset: number): MenuCategory | undefined {
  return entries.find((entry) => entry.offset + entry.height / 2 > offset)?.category;
}
