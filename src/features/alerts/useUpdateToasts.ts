import { NavigationContainerRefContext } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '../../components';
import { socketEventReceived } from '../../redux/appEvents';
import { useAppDispatch } from '../../redux/hooks';
import { useProfile } from '../session/useProfile';

/** Shows each new notification in a toast, unless the screen or an order alert already shows it. */
export function useUpdateToasts(): void {
  const dispatch = useAppDispatch();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const { notificationsEnabled } = useProfile();

  useEffect(() => {
    if (!notificationsEnabled) {
      return undefined;
    }
    return dispatch(
      addListener({
        actionCreator: socketEventReceived,
        effect: ({ payload: { type, data } }) => {
          if (type !== 'notification:new' || data.category === 'order') {
            return;
          }
          const params: { jobId?: string } | undefined =
            navigationContainer?.getCurrentRoute()?.params;
          const isOnScreen = data.jobId !== undefined && data.jobId === params?.jobId;
          if (!isOnScreen && AppState.currentState !== 'background') {
            showToast({ message: data.title, tone: 'info' });
          }
        },
      }),
    );
  }, [dispatch, navigationContainer, notificationsEnabled]);
}
