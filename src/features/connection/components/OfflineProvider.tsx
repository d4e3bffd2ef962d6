import type { PropsWithChildren, ReactElement } from 'react';

import { OfflineContext } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOffline } from '../../../redux/slices/connectionSlice';

export function OfflineProvider({ children }: PropsWithChildren): ReactElement {
  return <OfflineContext value={useAppSelector(selectIsOffline)}>{children}</OfflineContext>;
}
