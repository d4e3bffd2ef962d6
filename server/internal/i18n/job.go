package i18n

var jobMessages = catalogue{
	"invalid_date_range": {
		English: "Choose 1 to 366 days from the year 2000 on, with the start date first.",
		Spanish: "Elegí de 1 a 366 días a partir del año 2000, con la fecha inicial primero.",
	},
	"points_too_close": {
		English: "Pickup and drop-off must be more than 100 m apart.",
		Spanish: "El origen y el destino deben estar a más de 100 m.",
	},
	"outside_delivery_area": {
		English: "This restaurant only delivers within 10 km.",
		Spanish: "Este restaurante solo entrega hasta 10 km.",
	},
	"restaurant_unlisted": {
		English: "This restaurant no longer takes orders. Choose another one.",
		Spanish: "Este restaurante ya no recibe pedidos. Elegí otro.",
	},
	"restaurant_closed": {
		English: "This restaurant is closed right now.",
		Spanish: "Este restaurante está cerrado en este momento.",
	},
	"items_unavailable": {
		English: "Some items are no longer available. Remove them to continue.",
		Spanish: "Algunos productos ya no están disponibles. Quitalos para continuar.",
	},
	"total_changed": {
		English: "The price has changed. Check the new total and confirm again.",
		Spanish: "El precio cambió. Revisá el nuevo total y volvé a confirmar.",
	},
	"active_ride_exists": {
		English: "You already have an active ride.",
		Spanish: "Ya tenés un viaje en curso.",
	},
	"too_many_active_jobs": {
		English: "You already have five active requests. Wait for one to finish.",
		Spanish: "Ya tenés cinco solicitudes en curso. Esperá a que termine una.",
	},
	"action_forbidden": {
		English: "You can't do that in your role.",
		Spanish: "No podés hacer eso con tu rol.",
	},
	"invalid_transition": {
		English: "That isn't possible at this stage of the request.",
		Spanish: "Eso no es posible en esta etapa de la solicitud.",
	},
	"offer_expired": {
		English: "This request has expired.",
		Spanish: "Esta solicitud venció.",
	},
	"fee_changed": {
		English: "A cancellation fee now applies. Check it and confirm again.",
		Spanish: "Ahora corresponde un cargo por cancelación. Revisalo y volvé a confirmar.",
	},
	"no_show_too_early": {
		English: "Wait five minutes after arriving before you report a no-show.",
		Spanish: "Esperá cinco minutos desde tu llegada para informar que no se presentó.",
	},
	"wrong_drop_code": {
		English: "That code is wrong. Ask the recipient for it again.",
		Spanish: "El código es incorrecto. Pedíselo de nuevo a quien recibe.",
	},
	"drop_code_blocked": {
		English: "Too many wrong codes. Contact support at {contact} and quote {reference}.",
		Spanish: "Demasiados códigos incorrectos. Contactá a soporte en {contact} y mencioná {reference}.",
	},
	"active_job_exists": {
		English: "Wait until your active rides, deliveries and orders have ended.",
		Spanish: "Esperá a que terminen tus viajes, envíos y pedidos en curso.",
	},
	"order_placed.title": {
		English: "New order {reference}",
		Spanish: "Nuevo pedido {reference}",
	},
	"order_placed.body": {
		English: "Accept it within 5 minutes.",
		Spanish: "Tenés 5 minutos para aceptarlo.",
	},
	"order_accepted.title": {
		English: "Your order is being prepared",
		Spanish: "Están preparando tu pedido",
	},
	"order_accepted.body": {
		English: "The restaurant accepted it. We're finding a courier.",
		Spanish: "El restaurante lo aceptó. Estamos buscando un repartidor.",
	},
	"order_ready.title": {
		English: "Order {reference} is ready",
		Spanish: "El pedido {reference} está listo",
	},
	"order_ready.body": {
		English: "It's waiting for pickup at the restaurant.",
		Spanish: "Ya se puede retirar en el restaurante.",
	},
	"order_rejected.title": {
		English: "Your order was declined",
		Spanish: "Tu pedido fue rechazado",
	},
	"order_rejected.body": {
		English: "The restaurant can't prepare it. There is no charge.",
		Spanish: "El restaurante no puede prepararlo. No hay ningún cargo.",
	},
	"order_timed_out.title": {
		English: "Order {reference} was cancelled",
		Spanish: "Se canceló el pedido {reference}",
	},
	"order_timed_out.body": {
		English: "It wasn't accepted within 5 minutes. There is no charge.",
		Spanish: "No fue aceptado en 5 minutos. No hay ningún cargo.",
	},
	"order_cancelled_by_restaurant.title": {
		English: "Order {reference} was cancelled",
		Spanish: "Se canceló el pedido {reference}",
	},
	"order_cancelled_by_restaurant.body": {
		English: "The restaurant cancelled it. There is no charge.",
		Spanish: "El restaurante lo canceló. No hay ningún cargo.",
	},
	"order_no_courier.title": {
		English: "No courier for order {reference}",
		Spanish: "No hay repartidor para el pedido {reference}",
	},
	"order_no_courier.body": {
		English: "The order has ended. Stop preparing it.",
		Spanish: "El pedido terminó. Dejá de prepararlo.",
	},
	"ride_accepted.title": {
		English: "Your driver is on the way",
		Spanish: "Tu conductor está en camino",
	},
	"ride_accepted.body": {
		English: "Look for the plate {plate}.",
		Spanish: "Buscá la matrícula {plate}.",
	},
	"driver_arrived.title": {
		English: "Your driver has arrived",
		Spanish: "Tu conductor llegó",
	},
	"driver_arrived.body": {
		English: "The car with the plate {plate} is at the pickup.",
		Spanish: "El auto con matrícula {plate} está en el punto de partida.",
	},
	"ride_started.title": {
		English: "Your ride has started",
		Spanish: "Tu viaje comenzó",
	},
	"ride_started.body": {
		English: "You're on the way to your destination.",
		Spanish: "Vas camino a tu destino.",
	},
	"ride_completed.title": {
		English: "You've arrived",
		Spanish: "Llegaste",
	},
	"ride_completed.body": {
		English: "The fare is {fare}, paid in cash.",
		Spanish: "La tarifa es de {fare}, en efectivo.",
	},
	"ride_no_show.title": {
		English: "Your ride was cancelled",
		Spanish: "Se canceló tu viaje",
	},
	"ride_no_show.body": {
		English: "Your driver couldn't find you at the pickup. There is no charge.",
		Spanish: "Tu conductor no te encontró en el punto de partida. No hay ningún cargo.",
	},
	"delivery_accepted.title": {
		English: "A courier is on the way",
		Spanish: "Un repartidor está en camino",
	},
	"delivery_accepted.body": {
		English: "They're heading to pick up delivery {reference}.",
		Spanish: "Va a retirar el envío {reference}.",
	},
	"delivery_picked_up.title": {
		English: "Delivery {reference} was picked up",
		Spanish: "Se retiró el envío {reference}",
	},
	"delivery_picked_up.body": {
		English: "The courier is on the way to the drop-off.",
		Spanish: "El repartidor va camino al destino.",
	},
	"delivery_completed.title": {
		English: "Delivered",
		Spanish: "Entregado",
	},
	"delivery_completed.body": {
		English: "Delivery {reference} has reached its destination.",
		Spanish: "El envío {reference} llegó a destino.",
	},
	"job_redispatched.title": {
		English: "Finding a replacement",
		Spanish: "Buscando un reemplazo",
	},
	"job_redispatched.body": {
		English: "The person assigned to {reference} can't make it. We're looking for someone else.",
		Spanish: "La persona asignada a {reference} no puede ir. Estamos buscando a otra.",
	},
	"job_no_driver.title": {
		English: "We couldn't find a driver",
		Spanish: "No encontramos un conductor",
	},
	"job_no_driver.body": {
		English: "No drivers nearby, try again",
		Spanish: "No hay conductores cerca, intentá de nuevo",
	},
	"job_cancelled_by_customer.title": {
		English: "The customer cancelled {reference}",
		Spanish: "El cliente canceló {reference}",
	},
	"job_cancelled_by_customer.body": {
		English: "You can stop working on it.",
		Spanish: "Ya no hace falta que sigas.",
	},
	"job_cancelled_by_driver.title": {
		English: "Request {reference} was cancelled",
		Spanish: "Se canceló la solicitud {reference}",
	},
	"job_cancelled_by_driver.body": {
		English: "The person assigned to it couldn't complete it. There is no charge.",
		Spanish: "La persona asignada no pudo completarla. No hay ningún cargo.",
	},
	"job_inactive.title": {
		English: "Request {reference} was cancelled",
		Spanish: "Se canceló la solicitud {reference}",
	},
	"job_inactive.body": {
		English: "It had no activity for two hours. There is no charge.",
		Spanish: "No tuvo actividad durante dos horas. No hay ningún cargo.",
	},
	"job_cancelled_by_host.title": {
		English: "Request {reference} was cancelled",
		Spanish: "Se canceló la solicitud {reference}",
	},
	"job_cancelled_by_host.body": {
		English: "Support cancelled it. There is no charge.",
		Spanish: "Soporte la canceló. No hay ningún cargo.",
	},
}
