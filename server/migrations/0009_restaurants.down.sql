DROP TABLE menu_items, menu_categories, restaurants;
DROP FUNCTION to_earth_point;
