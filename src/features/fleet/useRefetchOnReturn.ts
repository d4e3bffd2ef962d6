import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `refetch` each time a screen that stayed mounted, such as a tab, regains focus. */
export function useRefetchOnReturn({ refetch }: { refetch: () => unknown }): void {
  const wasFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) refetch();
      wasFocused.current = true;
    }, [refetch]),
  );
}
