import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import type { IllustrationName } from '../display/illustrationSources';
import { IllustrationTile } from '../display/IllustrationTile';
import { ModalSheet } from './ModalSheet';

type Props = {
  visible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  illustration?: IllustrationName;
  destructive?: boolean;
  /** While true the sheet cannot be closed, since closing would not cancel the request. */
  busy?: boolean;
  requiresConnection?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  illustration,
  destructive = false,
  busy,
  requiresConnection,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}: Props): ReactElement {
  function closeUnlessBusy(): void {
    if (!busy) onClose();
  }

  return (
    <ModalSheet
      {...sheetProps}
      onClose={closeUnlessBusy}
      leading={
        illustration && (
          <IllustrationTile name={illustration} tone={destructive ? 'danger' : 'accent'} />
        )
      }
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            requiresConnection={requiresConnection}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" disabled={busy} onPress={onClose} />
        </>
      }
    >
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs, fontSize: 15, lineHeight: 22 },
});
