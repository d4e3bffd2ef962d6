package i18n

var mediaMessages = catalogue{}
