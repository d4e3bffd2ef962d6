import type { jobProgress as source } from '../en/jobProgress';
import type { Translation } from '../types';

export const jobProgress: Translation<typeof source> = {
  title: 'Servicio en curso',
  navigate: 'Navegar',
  step: {
    driveToPickup: 'Buscá a {{name}}',
    waitForCustomer: 'Esperando a {{name}}',
    driveToDrop: 'Llevá a {{name}}',
    collectParcel: 'Retirá el envío',
    deliverParcel: 'Entregá el envío',
    collectOrder: 'Retirá el pedido',
    deliverOrder: 'Entregá el pedido',
  },
  action: {
    arrive: 'Llegué',
    start: 'Iniciar viaje',
    completeRide: 'Finalizar viaje',
    pickUp: 'Ya lo retiré',
    completeDelivery: 'Finalizar entrega',
  },
  sender: 'Remitente',
  recipient: 'Destinatario',
  collectCash: 'Cobrar en efectivo',
  payRestaurant: 'Pagar al restaurante',
  order: { title: 'Pedido #{{reference}}', preparing: 'En preparación', ready: 'Listo' },
  pickupPhoto: 'Foto del retiro',
  dropCode: {
    label: 'Pedí el código de entrega',
    wrong: {
      one: 'Código incorrecto. Queda {{count}} intento.',
      other: 'Código incorrecto. Quedan {{count}} intentos.',
    },
    blockedTitle: 'Demasiados códigos incorrectos',
    blockedMessage:
      'Contactá a soporte en {{contact}} para finalizar esta entrega. Mencioná #{{reference}}.',
    contactSupport: 'Contactar a soporte',
  },
  withdraw: {
    open: '¿No podés completarlo?',
    title: '¿Qué pasó?',
    beforePickup: 'Ofreceremos el servicio a otra persona. El cliente no paga nada.',
    afterPickup: 'El servicio se cancela. El cliente no paga y no cobrás la tarifa.',
    reason: {
      vehicle: 'Problema con mi vehículo',
      address: 'No puedo llegar a la dirección',
      unreachable: 'Nadie responde',
      unsafe: 'La situación no es segura',
      other: 'Otro motivo',
    },
    noShow: 'El cliente no se presentó',
    noShowIn: 'Disponible en {{time}}',
    details: 'Contanos qué pasó',
    release: 'Dejar este servicio',
    cancel: 'Cancelar este servicio',
    released: 'Ya no tenés ese servicio.',
  },
  outcome: {
    rideCompleted: 'Viaje finalizado',
    deliveryCompleted: 'Entrega finalizada',
    paidRestaurant: 'Pagaste al restaurante',
    earned: 'Ganaste',
    recomputed: 'La tarifa era {{estimate}} y cambió porque el recorrido fue de {{distance}}.',
    customerCancelled: 'El cliente canceló',
    cancelled: 'El servicio se canceló',
    viewReceipt: 'Ver recibo',
  },
};
