import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Returns the name of the focused route. Unlike `useRoute`, it works outside a navigator. */
export function useCurrentRouteName(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      container?.addListener('state', onChange);
      return (): void => container?.removeListener('state', onChange);
    },
    [container],
  );
  return useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name);
}
