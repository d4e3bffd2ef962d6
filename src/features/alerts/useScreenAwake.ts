import { useEffect, useId } from 'react';

import { useAdapters } from '../../services/AdaptersContext';

/** Prevents the screen from locking while `isActive` is true for any caller. */
export function useScreenAwake(isActive: boolean): void {
  const { keepAwake } = useAdapters();
  const tag = useId();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    void keepAwake.activate(tag);
    return () => void keepAwake.deactivate(tag);
  }, [isActive, keepAwake, tag]);
}
