package i18n

var restaurantMessages = catalogue{}
