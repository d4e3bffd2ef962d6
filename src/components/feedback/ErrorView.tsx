import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { EmptyView } from './EmptyView';
import { useIsOffline } from './OfflineContext';

type Props = { onRetry: () => unknown; message?: string; compact?: boolean };

export function ErrorView({
  onRetry,
  message = t('common.loadError.message'),
  compact,
}: Props): ReactElement {
  const isOffline = useIsOffline();
  return (
    <EmptyView
      illustration={isOffline ? 'antenna' : 'tools'}
      title={t(isOffline ? 'common.loadError.offlineTitle' : 'common.loadError.title')}
      message={isOffline ? t('common.loadError.offlineMessage') : message}
      action={{ label: t('common.retry'), onPress: onRetry }}
      compact={compact}
    />
  );
}
