import type { job as source } from '../en/job';
import type { Translation } from '../types';

export const job: Translation<typeof source> = {
 "type": {
  "ride": "Viaje",
  "parcel": "Envío",
  "food": "Comida"
 },
 "rideClass": {
  "economy": "Económico",
  "comfort": "Confort",
  "xl": "XL",
  "bike": "Moto"
 },
 "itemType": {
  "document": "Documento",
  "package": "Paquete",
  "groceries": "Compras",
  "other": "Otro"
 },
 "status": {
  "placed": "Enviado",
  "requested": "Solicitado",
  "preparing": "En cocina",
  "accepted": "Aceptado",
  "assigned": "Asignado",
  "arrived": "Llegó",
  "in_progress": "En viaje",
  "picked_up": "Retirado",
  "completed": "Completado",
  "delivered": "Entregado",
  "cancelled": "Cancelado",
  "no_driver": "Sin conductor",
  "noCourier": "Sin repartidor"
 },
 "ending": {
  "viewer": "Lo cancelaste.",
  "customer": "El cliente lo canceló.",
  "driver": "El conductor no pudo completarlo.",
  "courier": "El repartidor no pudo completarlo.",
  "no_show": "Nadie se presentó en el punto de encuentro.",
  "restaurant": "El restaurante no pudo tomar el pedido.",
  "restaurant_timeout": "El restaurante no aceptó el pedido a tiempo.",
  "inactivity": "Se canceló después de dos horas sin actividad.",
  "host": "Lo canceló el equipo de soporte.",
  "no_driver": "No había nadie cerca disponible para tomarlo."
 },
 "parcelTitle": "Para {{name}}",
 "parcelLabel": "{{itemType}}, tamaño {{size}}",
 "removedAddress": "Dirección eliminada",
 "deletedAccount": "Cuenta eliminada",
 "itemCount": {
  "one": "{{count}} producto",
  "other": "{{count}} productos"
 },
 "tripCount": {
  "one": "{{count}} viaje",
  "other": "{{count}} viajes"
 },
 "quote": "“{{text}}”",
 "call": "Llamar a {{name}}",
 "callFailed": "Este dispositivo no puede llamar. El número es {{phone}}.",
 "chat": "Chat",
 "pickupPhoto": "Foto del retiro",
 "marker": {
  "driver": "Ubicación del conductor",
  "partner": "Ubicación del repartidor",
  "stale": "Última ubicación conocida",
  "staleCaption": "Visto acá"
 },
 "priceChanged": {
  "title": "Cambió el precio",
  "message": "Ahora es {{total}}. No se pidió nada: confirmá de nuevo para seguir."
 },
 "amounts": {
  "fare": "Tarifa",
  "estimate": "Tarifa estimada",
  "subtotal": "Subtotal",
  "deliveryFee": "Costo de envío",
  "adjustment": "Ajuste por distancia",
  "cancellationFee": "Cargo por cancelación",
  "noCharge": "No se cobró nada.",
  "earned": "Ganancia"
 },
 "recomputed": {
  "title": "Recalculamos la tarifa",
  "message": "El recorrido fue de {{finalDistance}} en vez de {{distance}}, más de un 20% de diferencia, así que pasó de {{estimate}} a {{fare}}."
 },
 "notFound": {
  "title": "Esto ya no está disponible",
  "message": "Se reasignó o pertenece a otra cuenta."
 },
 "rating": {
  "title": "¿Qué tal {{name}}?",
  "label": "Calificar a {{name}}",
  "comment": "Comentario (opcional)",
  "submit": "Enviar calificación",
  "given": "Calificaste a {{name}}"
 }
};
