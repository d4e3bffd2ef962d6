import type { parcel as source } from '../en/parcel';
import type { Translation } from '../types';

export const parcel: Translation<typeof source> = {
  title: 'Hacer un envío',
  subtitle: 'De puerta a puerta',
  itemTypeLabel: '¿Qué vas a enviar?',
  sizeLabel: 'Tamaño',
  size: {
    S: 'Chico · entra en una mano',
    M: 'Mediano · caja de zapatos',
    L: 'Grande · llena una mochila',
  },
  recipient: '¿Quién lo recibe?',
  recipientName: 'Nombre de quien recibe',
  recipientNamePlaceholder: 'Nombre y apellido',
  recipientPhone: 'Teléfono de quien recibe',
  note: 'Nota para el repartidor',
  notePlaceholder: 'Apartamento, timbre, frágil…',
  recipientPays: 'Quien recibe paga en efectivo',
  noRoute: 'Indicá el retiro y la entrega',
  request: 'Solicitar',
  sendAgain: 'Enviar de nuevo',
  replaceDraft: {
    title: '¿Reemplazar tu envío sin terminar?',
    message: 'Vas a perder el destinatario, las direcciones y la nota que ingresaste.',
    confirm: 'Reemplazar',
  },
  requestWithPrice: 'Solicitar · {{price}}',
};
