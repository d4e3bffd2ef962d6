import type { auth as source } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof source> = {
  welcome: {
    headline: 'Tu ciudad,',
    headlineEmphasis: 'de ida y vuelta.',
    tagline: 'Viajes, envíos y comida. Mirá el precio antes, seguilo en vivo y pagá en efectivo.',
    sendCode: 'Enviar código',
    phone: { hint: 'Te enviamos un SMS para entrar o registrarte.', select: 'Usar mi teléfono' },
    email: { hint: 'Te enviamos un correo para entrar o registrarte.', select: 'Usar mi correo' },
  },
  fields: {
    name: 'Nombre',
    namePlaceholder: 'Nombre y apellido',
    phone: 'Número de teléfono',
    email: 'Correo',
    emailPlaceholder: 'nombre@example.com',
    invalidEmail: 'Ingresá un correo como nombre@example.com.',
  },
  code: {
    title: 'Ingresar',
    phoneHeading: 'Revisá tus mensajes',
    emailHeading: 'Revisá tu correo',
    sentTo: 'Enviamos un código a',
    label: 'Código de 6 dígitos',
    lifetime: 'Vale por 10 minutos.',
    submit: 'Confirmar código',
    wrong: {
      one: 'El código no es correcto. Te queda {{count}} intento.',
      other: 'El código no es correcto. Te quedan {{count}} intentos.',
    },
    resend: 'Enviar otro código',
    resendIn: 'Otro código en {{time}}',
    resent: 'Te enviamos un código nuevo.',
    lockedTitle: 'Demasiados códigos incorrectos',
    lockedMessage: 'Para proteger tu cuenta, esperá unos minutos y después pedí otro código.',
  },
  setup: {
    title: 'Sobre vos',
    introTitle: 'Te damos la bienvenida',
    introMessage: 'Decinos tu nombre, así conductores y repartidores saben a quién buscar.',
    phoneHint: 'Tu conductor lo ve solo durante el viaje o el pedido.',
    submit: 'Empezar',
    switchAccount: 'Usar otra cuenta',
  },
};
