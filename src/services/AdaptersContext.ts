import { createContext, useContext } from 'react';

import type { Adapters } from './adapters';

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters was called outside AdaptersContext');
  }
  return adapters;
}
