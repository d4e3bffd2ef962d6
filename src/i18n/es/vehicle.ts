import type { vehicle as source } from '../en/vehicle';
import type { Translation } from '../types';

export const vehicle: Translation<typeof source> = {
  seatCount: { one: '{{count}} asiento', other: '{{count}} asientos' },
  document: {
    expired: 'Documento vencido',
    expiresToday: 'Vence hoy',
    expiresIn: { one: 'Vence en {{count}} día', other: 'Vence en {{count}} días' },
  },
  form: {
    previewName: 'Marca y modelo',
    plate: 'Matrícula',
    platePlaceholder: 'Ej.: ABC 1234',
    plateLength: 'Ingresá una matrícula de {{min}} a {{max}} caracteres.',
    make: 'Marca',
    makePlaceholder: 'Ej.: Toyota',
    model: 'Modelo',
    modelPlaceholder: 'Ej.: Corolla',
    rideClass: 'Clase',
    bikeHint: 'Las motos solo hacen entregas, no viajes.',
    seats: 'Asientos',
    clearDocExpiry: 'Quitar la fecha',
    docExpiry: 'Vencimiento del documento',
    docExpiryPlaceholder: 'Elegir una fecha',
    docExpiryHint: 'Opcional. El vehículo puede trabajar hasta ese día inclusive.',
    docExpiryPast: 'Esta fecha ya pasó, así que el vehículo no puede hacer viajes.',
    save: 'Guardar vehículo',
    saved: 'Vehículo guardado.',
  },
  deletion: {
    action: 'Eliminar vehículo',
    title: '¿Eliminar {{plate}}?',
    message: 'Ya no podrá usarse para viajes. Los viajes anteriores conservan su matrícula.',
    assignedMessage:
      '{{name}} se quedará sin este vehículo. Los viajes anteriores conservan su matrícula.',
    done: 'Vehículo eliminado.',
  },
};
