import type { ReactElement } from 'react';

import { Pill } from '../../../components';
import { getOpenLabel } from '../restaurantLabels';

export function OpenPill({ isOpen }: { isOpen: boolean }): ReactElement {
  return <Pill tone={isOpen ? 'success' : 'neutral'} label={getOpenLabel(isOpen)} />;
}
