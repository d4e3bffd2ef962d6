package i18n

var shareMessages = catalogue{}
