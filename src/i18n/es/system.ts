import type { system as source } from '../en/system';
import type { Translation } from '../types';

export const system: Translation<typeof source> = {
  sessionExpired: 'Tu sesión terminó. Volvé a ingresar.',
  backToHome: 'Volver al inicio',
  error: {
    timeout: 'Está demorando demasiado. Probá de nuevo.',
    network: 'No pudimos conectar con Vaiven. Revisá tu conexión.',
    server: 'Algo falló de nuestro lado. Probá de nuevo.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Esta pantalla dejó de funcionar. Tus viajes y pedidos están a salvo.',
  },
  jobLink: {
    title: 'Viaje o pedido',
    notFoundTitle: 'No podemos abrirlo',
    notFoundMessage: 'Es de otra cuenta o ya no lo tenés asignado.',
  },
  location: {
    purpose: {
      driver: 'Vaiven necesita tu ubicación para enviarte solicitudes cercanas.',
      customer: 'Podés escribir tu dirección.',
    },
    denied: {
      title: 'Sin acceso a tu ubicación',
      remedy: 'Permití el acceso cuando te lo pidamos, o desde Ajustes.',
    },
    blocked: {
      title: 'El acceso a tu ubicación está bloqueado',
      remedy: 'Para usar tu ubicación, dale permiso a Vaiven en Ajustes.',
    },
    approximate: {
      title: 'La ubicación precisa está apagada',
      remedy: 'Para usar tu ubicación, activá la ubicación precisa para Vaiven en Ajustes.',
    },
    servicesOff: {
      title: 'La ubicación del teléfono está apagada',
      remedy: 'Para usarla, activala en Ajustes.',
    },
  },
  tracking: {
    title: 'Estás en línea en Vaiven',
    body: 'Compartís tu ubicación hasta que te desconectes.',
  },
  channel: {
    offers: 'Solicitudes de viajes y entregas',
    orders: 'Pedidos del restaurante',
    updates: 'Novedades',
  },
  offerNotification: {
    title: 'Nueva solicitud',
    body: 'Abrí Vaiven para aceptarla antes de que venza.',
  },
  device: {
    callFailed: 'Este dispositivo no puede llamar. El número es {{phone}}.',
    supportFailed: 'Podés contactar a soporte en {{contact}}.',
    navigationFailed: 'No pudimos abrir una app de mapas. Instalá una y probá de nuevo.',
    shareFailed: 'No pudimos compartirlo. Probá de nuevo.',
  },
  photo: {
    camera: 'Sacar foto',
    library: 'Elegir foto',
    uploading: 'Subiendo la foto…',
    retry: 'Volver a subir',
    remove: 'Quitar foto',
    unreadable: 'No pudimos abrir esa foto. Probá con otra.',
    cameraDenied: 'Sin acceso a la cámara. Permitilo en Ajustes o elegí una foto que ya tengas.',
  },
};
