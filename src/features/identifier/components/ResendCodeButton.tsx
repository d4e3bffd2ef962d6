import type { ReactElement } from 'react';

import { AppText, Button, Icon, Row, useRemainingSeconds } from '../../../components';
import { formatCountdown, t } from '../../../i18n';
import { MIN_TOUCH_SIZE } from '../../../theme';
import type { ResendDelay } from '../useCodeEntry';

type Props = { delay: ResendDelay; busy: boolean; onPress: () => void };

/** A countdown that becomes a button when `delay` has passed. */
export function ResendCodeButton({ delay, busy, onPress }: Props): ReactElement {
  const seconds = useRemainingSeconds(delay.durationMs, delay.startMs);
  return (
    <Row gap="sm" justify="center" style={{ minHeight: MIN_TOUCH_SIZE }}>
      {seconds > 0 ? (
        <>
          <Icon name="clock" size={16} color="textMuted" />
          <AppText variant="row" color="textMuted">
            {t('auth.code.resendIn', { time: formatCountdown(seconds * 1000) })}
          </AppText>
        </>
      ) : (
        <Button
          requiresConnection
          label={t('auth.code.resend')}
          icon="refresh-cw"
          variant="soft"
          size="compact"
          busy={busy}
          onPress={onPress}
        />
      )}
    </Row>
  );
}
