import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, type ColorName } from '../../theme';
import { AppText } from '../display/AppText';
import { useIsOffline } from '../feedback/OfflineContext';
import type { LabeledAction } from '../types';
import { Touchable } from './Touchable';

type Props = LabeledAction & { color?: ColorName };

/** An inline action. Its touch target extends beyond the single line that it occupies. */
export function TextLink({
  label,
  onPress,
  requiresConnection = false,
  color = 'accent',
}: Props): ReactElement {
  const isDisabled = useIsOffline() && requiresConnection;
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.link}>
      <AppText variant="button" color={isDisabled ? 'textMuted' : color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
