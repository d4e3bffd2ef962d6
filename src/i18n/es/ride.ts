import type { ride as source } from '../en/ride';
import type { Translation } from '../types';

export const ride: Translation<typeof source> = {
  home: {
    tab: 'Inicio',
    greeting: {
      morning: 'Buen día, {{name}}',
      afternoon: 'Buenas tardes, {{name}}',
      evening: 'Buenas noches, {{name}}',
    },
    title: '¿A dónde vamos?',
    search: 'Buscá un destino',
    switchRole: 'Cambiar de rol',
    tiles: {
      ride: {
        title: 'Viajar',
        subtitle: 'Te vamos a buscar',
      },
      parcel: {
        title: 'Enviar',
        subtitle: 'Paquetes y sobres',
      },
      food: {
        title: 'Comida',
        subtitle: 'De cocinas cercanas',
      },
      activity: {
        title: 'Actividad',
        subtitle: 'Viajes y pedidos',
      },
    },
    rideTo: 'Viajar a {{label}}',
    saveAddress: {
      title: 'Guardá una dirección',
      subtitle: 'Agregá tu casa o tu trabajo y pedí en dos toques.',
    },
    arrivesIn: '{{name}} llega en {{duration}}',
    loadFailed: 'No pudimos cargar tus viajes y direcciones.',
  },
  booking: {
    title: 'Pedí un viaje',
    options: 'Opciones de viaje',
    seats: {
      one: '{{count}} asiento',
      other: '{{count}} asientos',
    },
    pickupEta: 'A {{duration}}',
    noDrivers: 'Sin autos cerca',
    nearbyCar: 'Auto cercano',
    cash: 'En efectivo',
    request: 'Pedir',
    requestOption: 'Pedir {{option}} · {{price}}',
    blocked: {
      offline: 'Conectate a internet para pedir un viaje.',
      pickup: 'Ingresá el origen para ver las tarifas.',
      drop: 'Elegí un destino para ver las tarifas.',
    },
  },
  tracking: {
    title: 'Seguimiento',
    findingDriver: 'Buscando conductor',
    findingCourier: 'Buscando repartidor',
    searchingNear: 'Cerca de {{address}}',
    onTheWay: '{{name}} va en camino',
    arrived: '{{name}} ya llegó',
    meetAt: 'Encuentro en {{address}}',
    readyAt: 'Tenelo listo en {{address}}',
    underWay: {
      ride: 'Ya estás en viaje',
      parcel: 'Tu envío va en camino',
      food: 'Tu pedido va en camino',
    },
    headingTo: 'Hacia {{address}}',
    orderSent: 'Pedido enviado',
    awaitingRestaurant: 'Esperando que {{name}} lo acepte',
    preparing: 'Preparando tu pedido',
    ready: 'Tu pedido está listo',
    headingToRestaurant: '{{name}} va hacia el restaurante',
    minuteUnit: 'min',
    eta: 'Llega en {{duration}}',
    noSignal: 'Sin señal',
    reconnecting: 'Reconectando…',
    payment: {
      ride: 'en efectivo',
      parcel: 'paga quien recibe',
      food: 'en efectivo',
    },
    shareTrip: 'Compartir seguimiento',
    shareMessage: 'Seguilo en vivo en Vaiven: {{url}}',
    dropCode: {
      title: 'Código de entrega',
      parcel: 'Quien recibe se lo dice al repartidor.',
      food: 'Decíselo al repartidor al recibir.',
      share: 'Compartir código',
      shareMessage:
        'Tu código de entrega de Vaiven es {{code}}. Decíselo al repartidor al recibir.',
    },
  },
  cancel: {
    action: {
      ride: 'Cancelar viaje',
      parcel: 'Cancelar envío',
      food: 'Cancelar pedido',
    },
    title: {
      ride: '¿Cancelar el viaje?',
      parcel: '¿Cancelar el envío?',
      food: '¿Cancelar el pedido?',
    },
    free: 'Cancelar ahora no tiene costo.',
    withFee: 'Ya hay alguien en camino, así que se cobra un cargo de {{fee}}.',
    feeChanged: 'El cargo cambió mientras decidías. Todavía no se canceló nada.',
    confirm: 'Sí, cancelar',
    confirmWithFee: 'Cancelar y pagar {{fee}}',
    keep: 'No cancelar',
  },
  outcome: {
    completed: {
      ride: 'Llegaste',
      parcel: 'Envío entregado',
      food: '¡Buen provecho!',
    },
    cancelled: {
      ride: 'Viaje cancelado',
      parcel: 'Envío cancelado',
      food: 'Pedido cancelado',
    },
    noDriver: 'No hay conductores cerca, probá de nuevo',
    cash: {
      ride: 'Pagá en efectivo',
      parcel: 'Pagó quien recibió',
      food: 'Pagado en efectivo',
    },
    tryAgain: 'Probar de nuevo',
    viewReceipt: 'Ver recibo',
  },
  activity: {
    title: 'Actividad',
    eyebrow: 'Viajes, envíos y pedidos',
    active: 'En curso',
    past: 'Anteriores',
    empty: {
      title: 'Todavía no hay viajes',
      message: 'Tus viajes, envíos y pedidos van a aparecer acá.',
    },
    noActive: {
      title: 'Nada en curso',
      message: 'Acá vas a ver los viajes, envíos y pedidos en curso.',
    },
  },
  receipt: {
    title: 'Recibo',
    payment: 'Pago en efectivo',
    timeline: 'Cronología',
    bookAgain: 'Repetir viaje',
  },
};
