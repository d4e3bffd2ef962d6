import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Column,
  ConfirmSheet,
  IllustrationHalo,
  ScrollContent,
  showToast,
  StackScaffold,
} from '../../components';
import { DeletionConsequences } from '../../features/account/components/DeletionConsequences';
import { runAction } from '../../features/connection/runAction';
import { t } from '../../i18n';
import { useDeleteAccountMutation } from '../../redux/api';

export function DeleteAccountScreen(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    await runAction(async () => {
      await deleteAccount().unwrap();
      showToast({ message: t('account.deletion.done'), tone: 'success' });
    });
    setIsConfirming(false);
  }

  return (
    <StackScaffold
      title={t('account.deletion.title')}
      footer={
        <Button
          requiresConnection
          variant="danger"
          label={t('account.deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollContent gap="lg">
        <Column align="center" gap="sm">
          <IllustrationHalo name="warning" tone="danger" size={128} />
          <AppText variant="sheetTitle" align="center">
            {t('account.deletion.heading')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('account.deletion.summary')}
          </AppText>
        </Column>
        <DeletionConsequences />
      </ScrollContent>
      <ConfirmSheet
        destructive
        requiresConnection
        visible={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.keep')}
        busy={isLoading}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </StackScaffold>
  );
}
