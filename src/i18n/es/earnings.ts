import type { earnings as source } from '../en/earnings';
import type { Translation } from '../types';

export const earnings: Translation<typeof source> = {
  title: 'Ingresos',
  period: {
    label: 'Período',
    today: 'Hoy',
    week: '7 días',
    month: '30 días',
    custom: 'Otro',
  },
  range: {
    title: 'Elegir fechas',
    from: 'Primer día',
    to: 'Último día',
    apply: 'Ver estas fechas',
    reversed: 'El último día no puede ser anterior al primero.',
    tooLong: 'Elegí un período de un año o menos.',
  },
  tripsAndAverage: '{{trips}} · {{average}} en promedio',
  emptyTitle: 'Sin viajes en este período',
};
