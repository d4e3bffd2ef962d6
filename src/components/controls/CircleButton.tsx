import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Circle } from '../display/Circle';
import { appendUnreadCount, CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { buttonColors, type ButtonVariant } from './buttonColors';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The number of unread items, which is appended to the accessible name. */
  badgeCount?: number;
  disabled?: boolean;
  busy?: boolean;
};

export function CircleButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  badgeCount = 0,
  disabled = false,
  busy = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = buttonColors[variant];
  return (
    <Touchable
      label={appendUnreadCount(label, badgeCount)}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Circle
        size={MIN_TOUCH_SIZE}
        color={background}
        style={variant === 'floating' && styles.floating}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          <Icon name={icon} color={foreground} />
        )}
      </Circle>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: { width: MIN_TOUCH_SIZE, borderRadius: radii.full },
  floating: { boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
