import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Row } from '../layout/Flex';
import { toneColors, type Tone } from '../tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'accent', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  // The outer row keeps the pill at its content width inside a column.
  return (
    <Row>
      <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <AppText variant="pill" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
