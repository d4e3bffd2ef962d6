import type { ReactElement } from 'react';

import { useUpdateToasts } from '../features/alerts/useUpdateToasts';

/** What a signed-in user must see on any screen of any role. */
export function GlobalOverlays(): ReactElement {
  useUpdateToasts();
  return <></>;
}
