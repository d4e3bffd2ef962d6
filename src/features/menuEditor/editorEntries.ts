import type { Menu, MenuCategory, MenuItem } from '../../redux/api';

/** A category, or one of its items, with its index among its siblings. */
export type EditorEntry = {
  category: MenuCategory;
  item?: MenuItem;
  index: number;
  siblingCount: number;
};

export function listEditorEntries({ categories }: Menu): EditorEntry[] {
  return categories.flatMap((category, categoryIndex) => [
    { category, index: categoryIndex, siblingCount: categories.length },
    ...category.items.map((item, index) => ({
      category,
      item,
      index,
      siblingCount: category.items.length,
    })),
  ]);
}
