import type { offer as source } from '../en/offer';
import type { Translation } from '../types';

export const offer: Translation<typeof source> = {
  title: 'Nueva solicitud',
  paymentAndCustomer: 'Efectivo · Cliente',
  pickupDistance: 'A {{distance}} · {{duration}}',
  tripDistance: 'Recorrido de {{distance}} · {{duration}}',
  pay: 'Pagás',
  collect: 'Cobrás',
  earn: 'Ganás',
  accept: 'Aceptar',
  decline: 'Rechazar',
  expired: 'Esa solicitud ya no está disponible.',
};
