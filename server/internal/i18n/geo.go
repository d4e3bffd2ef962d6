package i18n

var geoMessages = catalogue{
	"invalid_position": {
		English: "That location isn't valid. Choose it again on the map.",
		Spanish: "Esa ubicación no es válida. Elegila de nuevo en el mapa.",
	},
	"route_too_long": {
		English: "Trips can be up to 200 km. Choose a closer destination.",
		Spanish: "Los viajes pueden ser de hasta 200 km. Elegí un destino más cercano.",
	},
	"route_not_found": {
		English: "We found no road between these places. Move the pin closer to a street.",
		Spanish: "No encontramos un camino entre estos lugares. Acercá el marcador a una calle.",
	},
	"routing_unavailable": {
		English: "We can't calculate routes right now. Try again shortly.",
		Spanish: "No podemos calcular recorridos ahora. Intentá de nuevo en un momento.",
	},
	"pinned_location": {English: "Pinned location", Spanish: "Ubicación marcada"},
}
