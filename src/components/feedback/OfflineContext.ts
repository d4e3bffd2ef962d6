import { createContext, useContext } from 'react';

/** True while the API is unreachable. */
export const OfflineContext = createContext(false);

export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}
