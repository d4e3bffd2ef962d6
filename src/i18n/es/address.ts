import type { address as source } from '../en/address';
import type { Translation } from '../types';

export const address: Translation<typeof source> = {
  title: {
    ridePickup: '¿Desde dónde?',
    rideDrop: '¿A dónde vas?',
    parcelPickup: 'Retirar en',
    parcelDrop: 'Entregar en',
    foodDrop: 'Dirección de entrega',
    restaurant: 'Dirección del local',
    savedAddress: 'Elegí una dirección',
  },
  search: 'Buscá una calle o un lugar',
  saved: 'Guardadas',
  recent: 'Recientes',
  currentLocation: 'Usar mi ubicación',
  locating: 'Buscando tu ubicación…',
  locateFailed: 'No pudimos ubicarte. Escribí la dirección.',
  setOnMap: 'Marcar en el mapa',
  hint: {
    title: 'Encontrá cualquier dirección',
    message: 'Escribí calle y número, o el nombre de un lugar.',
  },
  noResults: {
    title: 'No encontramos esa dirección',
    message: 'Revisá cómo la escribiste o marcá el punto en el mapa.',
  },
  credit: 'Direcciones © colaboradores de OpenStreetMap',
  pickup: 'Origen',
  drop: 'Destino',
  choosePickup: 'Ingresá el origen',
  chooseDrop: '¿A dónde?',
  pin: {
    hint: 'Mové el mapa para ubicar el marcador.',
    description: 'Dirección o descripción',
    unmatched: 'Acá no hay una dirección. Describí el lugar para que sea fácil de encontrar.',
    failed: 'No pudimos identificar el lugar. Escribí una descripción.',
    confirm: 'Confirmar ubicación',
  },
  recenter: 'Centrar el mapa',
  marker: { pickup: 'Inicio del recorrido', drop: 'Fin del recorrido' },
};
