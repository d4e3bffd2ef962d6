package i18n

var accountMessages = catalogue{
	"account_suspended": {
		English: "Your account is suspended. Contact support.",
		Spanish: "Tu cuenta está suspendida. Contactá a soporte.",
	},
	"invalid_phone": {
		English: "Enter a valid phone number with its country code.",
		Spanish: "Ingresá un teléfono válido con su código de país.",
	},
	"invalid_email": {
		English: "Enter a valid e-mail address.",
		Spanish: "Ingresá un correo electrónico válido.",
	},
	"identifier_required": {
		English: "Enter either a phone number or an e-mail address.",
		Spanish: "Ingresá un teléfono o un correo electrónico.",
	},
	"identifier_in_use": {
		English: "Another account already uses this phone number or e-mail address.",
		Spanish: "Otra cuenta ya usa este teléfono o correo electrónico.",
	},
	"sign_in_method_unavailable": {
		English: "Codes can't be sent that way here. Use the other sign-in method.",
		Spanish: "Acá no se pueden enviar códigos por ese medio. Usá el otro método de ingreso.",
	},
	"code_delivery_failed": {
		English: "We couldn't send the code. Try again shortly.",
		Spanish: "No pudimos enviar el código. Intentá de nuevo en un momento.",
	},
	"too_many_code_requests": {
		English: "You've asked for too many codes. Try again in a few minutes.",
		Spanish: "Pediste demasiados códigos. Intentá de nuevo en unos minutos.",
	},
	"wrong_code": {
		English: "That code isn't right. Check it and try again.",
		Spanish: "El código no es correcto. Revisalo e intentá de nuevo.",
	},
	"code_expired": {
		English: "That code has expired. Ask for a new one.",
		Spanish: "El código venció. Pedí uno nuevo.",
	},
	"sign_in_locked": {
		English: "Too many wrong codes. Try again in a few minutes.",
		Spanish: "Demasiados códigos incorrectos. Intentá de nuevo en unos minutos.",
	},
	"too_many_saved_addresses": {
		English: "You can save up to {limit} addresses. Delete one to add another.",
		Spanish: "Podés guardar hasta {limit} direcciones. Eliminá una para agregar otra.",
	},
	"verification_code.subject": {
		English: "Your Vaiven code",
		Spanish: "Tu código de Vaiven",
	},
	"verification_code.text": {
		English: "{code} is your Vaiven code. It expires in 10 minutes. Don't share it with anyone.",
		Spanish: "{code} es tu código de Vaiven. Vence en 10 minutos. No lo compartas.",
	},
	"account_suspended.title": {
		English: "Account suspended",
		Spanish: "Cuenta suspendida",
	},
	"account_suspended.body": {
		English: "You can't request or accept new trips or orders. Contact support.",
		Spanish: "No podés pedir ni aceptar viajes o pedidos nuevos. Contactá a soporte.",
	},
	"account_reinstated.title": {
		English: "Account reinstated",
		Spanish: "Cuenta reactivada",
	},
	"account_reinstated.body": {
		English: "You can use Vaiven again.",
		Spanish: "Ya podés volver a usar Vaiven.",
	},
}
