import type { ReactElement } from 'react';

import { AppText, CircleButton, Column, Row, Surface } from '../../../components';
import { t } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useDeviceActions } from '../../device/useDeviceActions';

type Props = { code: string; type: 'parcel' | 'food' };

export function DropCodeCard({ code, type }: Props): ReactElement {
  const styles = useStyles();
  const { shareText } = useDeviceActions();
  const title = t('ride.tracking.dropCode.title');
  const digits = [...code];

  return (
    <Surface variant="soft" padding="md">
      <Row gap="sm" wrap>
        <Column gap="none" style={styles.texts}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`ride.tracking.dropCode.${type}`)}
          </AppText>
        </Column>
        <Row gap="sm" style={styles.grow}>
          <Row
            gap="xs"
            style={styles.grow}
            accessible
            role="img"
            aria-label={`${title} ${digits.join(' ')}`}
          >
            {digits.map((digit, index) => (
              <AppText
                key={index}
                variant="sheetTitle"
                role="none"
                color="accent"
                align="center"
                style={styles.digit}
              >
                {digit}
              </AppText>
            ))}
          </Row>
          <CircleButton
            variant="primary"
            icon="share"
            label={t('ride.tracking.dropCode.share')}
            onPress={() => void shareText(t('ride.tracking.dropCode.shareMessage', { code }))}
          />
        </Row>
      </Row>
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The texts take the spare width, unless the code has wrapped to its own line.
  texts: { flexBasis: 120, flexGrow: 100 },
  grow: { flexGrow: 1 },
  digit: {
    flexGrow: 1,
    minWidth: 30,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
