import { createAction } from '@reduxjs/toolkit';

import type { SocketEvent } from './api';

/** The app returned from the background. */
export const appForegrounded = createAction('app/foregrounded');

/** The location task ran. Android pauses timers in the background, so this replaces them there. */
export const trackingTicked = createAction('app/trackingTicked');

export const signOutRequested = createAction('app/signOutRequested');

export const socketEventReceived = createAction<SocketEvent>('app/socketEventReceived');
