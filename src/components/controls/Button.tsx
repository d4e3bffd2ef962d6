import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { useIsOffline } from '../feedback/OfflineContext';
import { buttonColors, type ButtonVariant } from './buttonColors';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button while the device is offline. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  requiresConnection = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresConnection && isOffline);
  const { background, foreground } = buttonColors[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={isDisabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !busy && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        align="center"
        numberOfLines={2}
        style={[styles.label, size === 'compact' && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 20 },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14, lineHeight: 18 },
});
