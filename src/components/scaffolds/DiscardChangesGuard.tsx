import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { t } from '../../i18n';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Asks for confirmation when the screen is about to close while `enabled` is true. */
export function DiscardChangesGuard({ enabled }: { enabled: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
