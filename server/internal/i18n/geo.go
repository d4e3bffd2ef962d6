package i18n

var geoMessages = catalogue{}
