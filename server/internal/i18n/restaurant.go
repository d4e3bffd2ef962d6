package i18n

var restaurantMessages = catalogue{
	"restaurant_exists": {
		English: "This account already has a restaurant.",
		Spanish: "Esta cuenta ya tiene un restaurante.",
	},
	"restaurant_suspended": {
		English: "This restaurant is suspended and can't open. Contact {supportContact}.",
		Spanish: "Este restaurante está suspendido y no puede abrir. Comunicate con {supportContact}.",
	},
	"price_too_low": {
		English: "The price must be 1 or more.",
		Spanish: "El precio debe ser 1 o más.",
	},
	"menu_full": {
		English: "A menu can have up to 100 categories and 2,000 items.",
		Spanish: "Un menú puede tener hasta 100 categorías y 2.000 platos.",
	},

	"restaurant_suspended.title": {English: "Your restaurant was suspended", Spanish: "Tu restaurante fue suspendido"},
	"restaurant_suspended.body": {
		English: "Customers can't see it or order from it. Contact {supportContact}.",
		Spanish: "Los clientes no pueden verlo ni hacer pedidos. Comunicate con {supportContact}.",
	},
	"restaurant_reinstated.title": {English: "Your restaurant is listed again", Spanish: "Tu restaurante vuelve a estar visible"},
	"restaurant_reinstated.body": {
		English: "Open it when you're ready to take orders.",
		Spanish: "Abrilo cuando quieras recibir pedidos.",
	},
}
