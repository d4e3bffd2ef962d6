import type { driver as source } from '../en/driver';
import type { Translation } from '../types';

export const driver: Translation<typeof source> = {
  tabs: { home: 'Inicio' },
  form: {
    title: { driver: 'Ser conductor', partner: 'Ser repartidor' },
    introTitle: 'Ganá con tu propio horario',
    introMessage: 'Conectate cuando quieras, mirá la tarifa antes de aceptar y cobrá en efectivo.',
    kindLabel: '¿Qué te gustaría hacer?',
    kind: { driver: 'Conducir', partner: 'Repartir' },
    kindDescription: { driver: 'Viajes en taxi', partner: 'Envíos y comida' },
    hasVehicle: 'Tengo vehículo propio',
    vehicleHint: {
      driver: 'Podés agregarlo después o usar el de una flota.',
      partner: 'No hace falta para repartir.',
    },
    submit: { driver: 'Empezar a conducir', partner: 'Empezar a repartir' },
  },
  status: {
    toggle: 'En línea',
    online: 'Estás en línea',
    offline: 'No estás en línea',
    noPosition: 'No encontramos tu ubicación, así que todavía no podés conectarte.',
    goOnline: 'Conectarme',
  },
  offline: {
    title: { driver: '¿Salimos a conducir?', partner: '¿Salimos a repartir?' },
    message: {
      driver: 'Conectate para recibir viajes cerca.',
      partner: 'Conectate para recibir envíos y pedidos cerca.',
    },
  },
  searching: {
    title: { driver: 'Buscando viajes', partner: 'Buscando entregas' },
    message: 'Tu teléfono va a sonar cuando llegue una solicitud.',
  },
  ownPosition: 'Tu ubicación',
  blocker: {
    suspended_by_host: {
      title: 'Tu cuenta está suspendida',
      message: 'Por ahora no podés conectarte. Soporte te dirá el motivo y cómo seguir.',
      action: 'Contactar a soporte',
    },
    suspended_by_fleet: {
      title: 'Tu flota te suspendió',
      message: 'No podés conectarte hasta que la flota te reincorpore o la dejes.',
      action: 'Ver flota',
    },
    no_vehicle: {
      title: 'Necesitás un auto',
      message: 'Agregá el tuyo o pedile uno a tu flota. Las motos son solo para entregas.',
      action: 'Agregar mi vehículo',
    },
    own_document_expired: {
      title: 'Documento del vehículo vencido',
      message: 'Renovalo e ingresá el nuevo vencimiento para volver a conectarte.',
      action: 'Actualizar vencimiento',
    },
    fleet_document_expired: {
      title: 'Documento del vehículo vencido',
      message: 'Pedile a tu flota que lo renueve o que te asigne otro vehículo.',
      action: 'Ver flota',
    },
    other_device: {
      title: 'Estás en línea en otro teléfono',
      message: 'Las solicitudes siguen la ubicación de ese teléfono.',
      action: 'Usar este teléfono',
    },
    online_as_driver: {
      title: 'Estás en línea para viajes',
      message: 'Podés recibir viajes o entregas, no ambos a la vez.',
      action: 'Cambiar a entregas',
    },
    online_as_partner: {
      title: 'Estás en línea para entregas',
      message: 'Podés recibir viajes o entregas, no ambos a la vez.',
      action: 'Cambiar a viajes',
    },
  },
  membership: {
    summary: 'Ve tus viajes y tu ubicación en línea',
    subtitle: 'Lo que tu flota puede ver',
    position: 'Tu ubicación',
    positionDetail: 'Solo mientras estás en línea',
    trips: 'Tus viajes y tarifas',
    tripsDetail: 'Solo los que aceptás como miembro',
    identity: 'Tu nombre, teléfono y calificación',
    identityDetail: 'Y tu última conexión',
    leave: 'Dejar la flota',
    leaveTitle: '¿Dejar {{fleet}}?',
    leaveMessage:
      'Perdés el vehículo que te haya asignado y dejás de estar en línea. La flota conserva los viajes que ya hiciste. Para volver necesitás otra invitación.',
    leaveConfirm: 'Dejarla',
    stay: 'Seguir en la flota',
    left: 'Dejaste {{fleet}}.',
  },
  ownVehicle: {
    title: 'Mi vehículo',
    none: 'Todavía no agregaste uno',
    fleetVehicleNotice:
      'Estás usando el {{vehicle}} de {{fleet}}. Tu vehículo se usa cuando no tenés uno asignado.',
  },
  earnings: {
    eyebrow: 'Cobrado en efectivo',
    emptyMessage: 'Conectate y completá un viaje para verlo acá.',
    emptyAction: 'Ir a Inicio',
  },
};
