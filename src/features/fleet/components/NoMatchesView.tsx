import type { ReactElement } from 'react';

import { EmptyView } from '../../../components';
import { t } from '../../../i18n';

export function NoMatchesView({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyView
      illustration="search"
      title={t('fleet.noMatches.title')}
      message={t('fleet.noMatches.message')}
      action={{ label: t('fleet.noMatches.action'), onPress: onClear }}
    />
  );
}
