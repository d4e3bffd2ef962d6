import { isAnyOf } from '@reduxjs/toolkit';

import { api, type SocketEvent } from '../../redux/api';
import { TAG_TYPES } from '../../redux/api/emptyApi';
import { appForegrounded, socketEventReceived, trackingTicked } from '../../redux/appEvents';
import { createChangePredicate } from '../../redux/createChangePredicate';
import {
  networkChanged,
  selectIsOffline,
  selectIsSocketDown,
  socketClosed,
  socketOpened,
} from '../../redux/slices/connectionSlice';
import { livePositionReceived } from '../../redux/slices/livePositionsSlice';
import { selectSessionToken, sessionEnded, tokenReceived } from '../../redux/slices/sessionSlice';
import type { AppThunk, ServiceContext } from '../../redux/types';
import { createSocketClient } from '../../services/socketClient';
import { getEventTags } from './eventTags';

function applyEvent(event: SocketEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'driver:position') {
      dispatch(livePositionReceived({ ...event.data, receivedAtMs: performance.now() }));
      return;
    }
    dispatch(api.util.invalidateTags(getEventTags(event)));
    dispatch(socketEventReceived(event));
  };
}

/**
 * Keeps the socket open while signed in and applies its events to the cache. It refetches
 * everything whenever events may have been lost. Returns the function that closes the socket.
 */
export function startSocketSync({
  adapters,
  dispatch,
  getState,
  startListening,
}: ServiceContext): () => void {
  // Invalidation drops the entries that no screen shows, so it must not run while offline.
  function refetchAll(): void {
    if (!selectIsOffline(getState())) {
      dispatch(api.util.invalidateTags([...TAG_TYPES]));
    }
  }

  const socket = createSocketClient<SocketEvent>({
    apiUrl: adapters.apiUrl,
    getToken: () => selectSessionToken(getState()),
    onEvent: (event) => dispatch(applyEvent(event)),
    onClose: () => dispatch(socketClosed()),
    onOpen: () => {
      if (selectIsSocketDown(getState())) {
        refetchAll();
      }
      dispatch(socketOpened());
    },
  });

  startListening({ matcher: isAnyOf(tokenReceived, trackingTicked), effect: socket.connect });
  startListening({ actionCreator: sessionEnded, effect: socket.disconnect });

  startListening({
    predicate: createChangePredicate(selectIsOffline),
    effect: () => {
      socket.connect();
      refetchAll();
    },
  });

  // After a suspension or a change of network, a dead connection can still appear open.
  startListening({
    matcher: isAnyOf(appForegrounded, networkChanged),
    effect: () => {
      socket.disconnect();
      socket.connect();
    },
  });
  startListening({ actionCreator: appForegrounded, effect: refetchAll });

  return socket.disconnect;
}
