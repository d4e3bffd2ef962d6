import type { chat as source } from '../en/chat';
import type { Translation } from '../types';

export const chat: Translation<typeof source> = {
  title: 'Chat',
  message: 'Mensaje',
  send: 'Enviar mensaje',
  sending: 'Enviando…',
  failed: 'No se envió. Tocá para reintentar',
  notSent: 'No se envió',
  you: 'Vos',
  readOnly: 'Este chat terminó. Podés seguir leyéndolo.',
  empty: {
    title: 'Todavía no hay mensajes',
    message: 'Escribile a {{name}} o tocá una respuesta rápida.',
    ended: 'No se enviaron mensajes',
  },
  quickReplies: {
    comingOut: 'Ya salgo',
    atEntrance: 'Estoy en la entrada',
    callMe: 'Llamame al llegar',
    onMyWay: 'Voy en camino',
    here: 'Ya llegué',
    delayed: 'Demoro unos minutos',
    thanks: '¡Gracias!',
  },
};
