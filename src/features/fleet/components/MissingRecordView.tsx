import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyView, StackScaffold } from '../../../components';
import { t } from '../../../i18n';

/** A full screen for a vehicle that was deleted, or a driver who is no longer a member. */
export function MissingRecordView({ record }: { record: 'vehicle' | 'driver' }): ReactElement {
  const navigation = useNavigation();

  return (
    <StackScaffold title={t(`fleet.tabs.${record}s`)}>
      <EmptyView
        illustration="compass"
        title={t(`fleet.missing.${record}`)}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </StackScaffold>
  );
}
