package i18n

var requestMessages = catalogue{
	"internal_error": {
		English: "Something went wrong on our side. Try again.",
		Spanish: "Algo salió mal de nuestro lado. Intentá de nuevo.",
	},
	"service_unavailable": {
		English: "The service is unavailable right now. Try again shortly.",
		Spanish: "El servicio no está disponible ahora. Intentá de nuevo en un momento.",
	},
	"not_found": {
		English: "We couldn't find that.",
		Spanish: "No encontramos lo que buscás.",
	},
	"method_not_allowed": {
		English: "This address does not accept that HTTP method.",
		Spanish: "Esta dirección no acepta ese método HTTP.",
	},
	"unauthenticated": {
		English: "Your session has ended. Sign in again.",
		Spanish: "Tu sesión terminó. Volvé a ingresar.",
	},
	"rate_limited": {
		English: "Too many requests. Wait a minute and try again.",
		Spanish: "Demasiadas solicitudes. Esperá un minuto e intentá de nuevo.",
	},
	"too_many_sockets": {
		English: "This account is open on too many devices.",
		Spanish: "Esta cuenta está abierta en demasiados dispositivos.",
	},
	"body_too_large": {
		English: "That is too large to send.",
		Spanish: "Es demasiado grande para enviarlo.",
	},
	"unsupported_content_type": {
		English: "Send the request as {contentType}.",
		Spanish: "Enviá la solicitud como {contentType}.",
	},
	"malformed_request": {
		English: "The request could not be read.",
		Spanish: "No se pudo leer la solicitud.",
	},
	"invalid_characters": {
		English: "The text contains characters that are not allowed.",
		Spanish: "El texto contiene caracteres no permitidos.",
	},
	"invalid_field": {
		English: "The value of “{field}” is missing or not valid.",
		Spanish: "El valor de “{field}” falta o no es válido.",
	},
	"text_too_long": {
		English: "“{field}” can have at most {limit} characters.",
		Spanish: "“{field}” admite como máximo {limit} caracteres.",
	},
	"value_out_of_range": {
		English: "“{field}” must be between {minimum} and {maximum}.",
		Spanish: "“{field}” debe estar entre {minimum} y {maximum}.",
	},
	"invalid_idempotency_key": {
		English: "The request needs an Idempotency-Key header of 1 to 255 ASCII characters.",
		Spanish: "La solicitud necesita un encabezado Idempotency-Key de 1 a 255 caracteres ASCII.",
	},
	"idempotency_key_reused": {
		English: "This Idempotency-Key was already used for a different request.",
		Spanish: "Esta Idempotency-Key ya se usó para otra solicitud.",
	},
	"request_in_progress": {
		English: "We're still working on that. Try again in a moment.",
		Spanish: "Todavía lo estamos procesando. Intentá de nuevo en un momento.",
	},
	"request_already_processed": {
		English: "This request was already processed.",
		Spanish: "Esta solicitud ya fue procesada.",
	},
}
