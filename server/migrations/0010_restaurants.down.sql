DROP TABLE menu_items, menu_categories, restaurants;
