package i18n

var driverMessages = catalogue{}
