import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { useBottomPadding } from './useBottomPadding';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** A full-screen container that ends above the keyboard, which covers the home indicator padding. */
export function KeyboardSafeView({ style, children }: Props): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.lg - bottomPadding}
      style={[styles.container, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
