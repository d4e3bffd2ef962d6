package i18n

var shareMessages = catalogue{
	"share_job_ended": {
		English: "This trip has ended, so it can't be shared.",
		Spanish: "Este viaje terminó y ya no se puede compartir.",
	},

	"share.live":    {English: "Live", Spanish: "En vivo"},
	"share.pickup":  {English: "Pickup", Spanish: "Origen"},
	"share.drop":    {English: "Drop-off", Spanish: "Destino"},
	"share.offline": {English: "Reconnecting. This is the last update.", Spanish: "Reconectando. Esta es la última novedad."},
	"share.expired": {English: "This link has expired", Spanish: "Este enlace venció"},

	"share.unnamed_driver": {English: "The driver", Spanish: "El conductor"},

	"share.type.ride":   {English: "Ride", Spanish: "Viaje"},
	"share.type.parcel": {English: "Parcel delivery", Spanish: "Envío de paquete"},
	"share.type.food":   {English: "Food delivery", Spanish: "Entrega de comida"},

	"share.ride.requested":   {English: "Finding a driver", Spanish: "Buscando conductor"},
	"share.ride.accepted":    {English: "{name} is heading to the pickup", Spanish: "{name} va hacia el origen"},
	"share.ride.arrived":     {English: "{name} is at the pickup", Spanish: "{name} llegó al origen"},
	"share.ride.in_progress": {English: "On the way to the destination", Spanish: "En camino al destino"},
	"share.ride.completed":   {English: "Arrived at the destination", Spanish: "Llegó al destino"},
	"share.ride.cancelled":   {English: "This ride was cancelled", Spanish: "Este viaje se canceló"},
	"share.ride.no_driver":   {English: "No driver was available", Spanish: "No hubo conductores disponibles"},

	"share.delivery.placed":    {English: "Waiting for the restaurant", Spanish: "Esperando al restaurante"},
	"share.delivery.requested": {English: "Finding a courier", Spanish: "Buscando repartidor"},
	"share.delivery.accepted":  {English: "{name} is heading to the pickup", Spanish: "{name} va a retirar el envío"},
	"share.delivery.picked_up": {English: "{name} is on the way", Spanish: "{name} está en camino"},
	"share.delivery.completed": {English: "Delivered", Spanish: "Entregado"},
	"share.delivery.cancelled": {English: "This delivery was cancelled", Spanish: "Este envío se canceló"},
	"share.delivery.no_driver": {English: "No courier was available", Spanish: "No hubo repartidores disponibles"},

	"share.step.requested":   {English: "Requested", Spanish: "Pedido"},
	"share.step.accepted":    {English: "Accepted", Spanish: "Aceptado"},
	"share.step.arrived":     {English: "Arrived", Spanish: "Llegó"},
	"share.step.in_progress": {English: "On trip", Spanish: "En viaje"},
	"share.step.picked_up":   {English: "Picked up", Spanish: "Retirado"},
	"share.step.completed":   {English: "Delivered", Spanish: "Entregado"},

	"share.notice.live": {
		English: "This page updates by itself. The link expires one hour after the trip ends.",
		Spanish: "Esta página se actualiza sola. El enlace vence una hora después de que termine el viaje.",
	},
	"share.notice.stale": {
		English: "The driver's phone hasn't sent a position for over a minute. We'll keep checking.",
		Spanish: "El teléfono del conductor no envía su posición desde hace más de un minuto. Seguimos atentos.",
	},
	"share.notice.ended": {
		English: "This link expires one hour after the end of the trip.",
		Spanish: "Este enlace vence una hora después del final del viaje.",
	},
	"share.notice.expired": {
		English: "Tracking links work until one hour after a trip ends. Ask the sender for a new one.",
		Spanish: "Los enlaces de seguimiento funcionan hasta una hora después del viaje. Pedile uno nuevo a quien te lo envió.",
	},
}
