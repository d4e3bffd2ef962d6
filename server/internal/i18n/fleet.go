package i18n

var fleetMessages = catalogue{}
