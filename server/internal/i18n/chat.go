package i18n

var chatMessages = catalogue{}
