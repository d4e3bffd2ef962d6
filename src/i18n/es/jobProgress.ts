import type { jobProgress as source } from '../en/jobProgress';
import type { Translation } from '../types';

export const jobProgress: Translation<typeof source> = {
  title: 'Servicio en curso',
  continue: 'Continuar servicio',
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
  sentBy: 'Envía {{name}}',
  collectCash: 'Cobrar en efectivo',
  payRestaurant: 'Pagar al restaurante',
  order: { title: 'Pedido #{{reference}}', preparing: 'En preparación', ready: 'Listo' },
  pickupPhoto: 'Foto del retiro (opcional)',
  dropCode: {
    label: 'Pedí el código de entrega',
    wrong: {
      one: 'Código incorrecto. Queda {{count}} intento.',
      other: 'Código incorrecto. Quedan {{count}} intentos.',
    },
    blockedTitle: 'Demasiados códigos incorrectos',
    blockedMessage:
      'Contactá a soporte en {{contact}} para finalizar esta entrega. Mencioná #{{reference}}.',
  },
  withdraw: {
    open: '¿No podés completarlo?',
    title: '¿Qué pasó?',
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
    release: {
      consequence: 'Le vamos a ofrecer el servicio a otra persona. El cliente no paga nada.',
      confirm: 'Dejar este servicio',
      done: 'Ya no tenés ese servicio.',
    },
    cancel: {
      consequence: 'El servicio se cancela. El cliente no paga y no cobrás la tarifa.',
      confirm: 'Cancelar este servicio',
      done: 'El servicio se canceló.',
    },
  },
  outcome: {
    completed: { ride: 'Viaje finalizado', delivery: 'Entrega finalizada' },
    cancelled: { ride: 'Viaje cancelado', delivery: 'Entrega cancelada' },
    earned: 'Sumaste {{earned}} a tus ingresos',
    earnedAfterPaying: 'Pagaste {{paid}} y ganaste {{earned}}',
    viewReceipt: 'Ver recibo',
  },
};
