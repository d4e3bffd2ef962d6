import type { ReactElement } from 'react';

import { Pill } from '../../../components';
import { t } from '../../../i18n';

export function OpenPill({ isOpen }: { isOpen: boolean }): ReactElement {
  return isOpen ? (
    <Pill tone="success" label={t('food.open')} />
  ) : (
    <Pill tone="neutral" label={t('food.closed')} />
  );
}
