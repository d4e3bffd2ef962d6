package i18n

var ratingMessages = catalogue{}
