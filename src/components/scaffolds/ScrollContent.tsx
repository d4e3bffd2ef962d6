import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CONTROL_HEIGHT, spacing, type SpacingName } from '../../theme';
import { useRefreshControl } from '../lists/useRefreshControl';
import { useBottomPadding } from './useBottomPadding';

type Props = {
  onRefresh?: () => unknown;
  gap?: SpacingName;
  /** Height of the footer that the focused input must stay above. */
  footerHeight?: number;
  children: ReactNode;
};

export function ScrollContent({
  onRefresh,
  gap = 'md',
  footerHeight = CONTROL_HEIGHT + spacing.xxl,
  children,
}: Props): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CONTROL_HEIGHT}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
