package i18n

var ratingMessages = catalogue{
	"job_not_completed": {
		English: "You can only rate a completed trip or order.",
		Spanish: "Solo podés calificar un viaje o pedido completado.",
	},
	"already_rated": {English: "You've already sent this rating.", Spanish: "Ya enviaste esta calificación."},
	"rating_target_not_allowed": {
		English: "This rating isn't available to you.",
		Spanish: "Esta calificación no está disponible para vos.",
	},
}
