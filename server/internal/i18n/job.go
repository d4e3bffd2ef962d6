package i18n

var jobMessages = catalogue{}
