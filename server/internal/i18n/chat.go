package i18n

var chatMessages = catalogue{
	"chat_closed": {
		English: "You can only send messages while the trip is under way.",
		Spanish: "Solo podés enviar mensajes mientras el viaje está en curso.",
	},
	"message_received.title": {English: "Message from {name}", Spanish: "Mensaje de {name}"},
	"message_received.body":  {English: "“{text}”", Spanish: "«{text}»"},
}
