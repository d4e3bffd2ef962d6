import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Column, Row } from '../layout/Flex';
import { toneColors, type Tone } from '../tones';
import type { LabeledAction } from '../types';

const toneIcons: Record<Tone, IconName> = {
  accent: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
};

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = toneIcons[tone],
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column flex gap="xs">
        <Column accessible role={tone === 'danger' ? 'alert' : undefined} gap="xs">
          {title ? (
            <AppText variant="row" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </Column>
        {action && (
          <Row style={styles.action}>
            <TextLink {...action} color={foreground} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.card },
  action: { marginTop: spacing.xs },
});
