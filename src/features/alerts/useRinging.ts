import { useEffect } from 'react';

import { useAdapters } from '../../services/AdaptersContext';
import { startRinging } from './startRinging';

/** Sounds and vibrates while `isActive` is true for any caller. */
export function useRinging(isActive: boolean): void {
  const { ringer } = useAdapters();
  useEffect(() => (isActive ? startRinging(ringer) : undefined), [isActive, ringer]);
}
