package i18n

var driverMessages = catalogue{
	"driver_role_required": {
		English: "Register for this role first.",
		Spanish: "Primero registrate en este rol.",
	},
	"suspended_by_fleet": {
		English: "Your fleet has suspended you, so you can't go online. Contact your fleet operator.",
		Spanish: "Tu flota te suspendió, así que no podés conectarte. Contactá al operador de tu flota.",
	},
	"no_vehicle": {
		English: "You need a car to take rides. Add your own or ask your fleet to assign one.",
		Spanish: "Necesitás un auto para hacer viajes. Agregá el tuyo o pedile a tu flota que te asigne uno.",
	},
}
