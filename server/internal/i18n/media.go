package i18n

var mediaMessages = catalogue{
	"image_too_large": {
		English: "This photo is too large. The limits are 10 MB and 50 megapixels.",
		Spanish: "Esta foto es demasiado grande. Los límites son 10 MB y 50 megapíxeles.",
	},
	"unsupported_image": {
		English: "We couldn't read this file. Choose a JPEG, PNG or WebP photo.",
		Spanish: "No pudimos leer este archivo. Elegí una foto JPEG, PNG o WebP.",
	},
	"too_many_uploads": {
		English: "You've uploaded too many photos without saving them. Try again tomorrow.",
		Spanish: "Subiste demasiadas fotos sin guardarlas. Intentá de nuevo mañana.",
	},
	"unknown_upload": {
		English: "That photo is no longer available. Add it again.",
		Spanish: "Esa foto ya no está disponible. Agregala de nuevo.",
	},
}
