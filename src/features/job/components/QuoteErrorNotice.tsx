import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { t } from '../../../i18n';
import { isApiError } from '../../../redux/api';

type Props = { error: unknown; onRetry: () => unknown };

export function QuoteErrorNotice({ error, onRetry }: Props): ReactElement {
  // A 400 names what is wrong with the request, so a retry cannot help.
  const canRetry = !isApiError(error) || error.status !== 400;
  return (
    <Notice
      tone="warning"
      message={isApiError(error) ? error.message : t('common.loadError.message')}
      action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
