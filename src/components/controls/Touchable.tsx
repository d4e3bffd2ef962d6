import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  /** Accessible name. Defaults to the text of the children. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` with the button role and pressed feedback. */
export function Touchable({ label, style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
