import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Column, Row } from '../layout/Flex';
import { FocusedStatusBar } from './FocusedStatusBar';

export function MapTopBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.bar, { top: insets.top + spacing.md }]}>
      <FocusedStatusBar />
      <Row justify="space-between" style={styles.controls}>
        {children}
      </Row>
      <OfflineBanner floating />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  controls: { pointerEvents: 'box-none' },
});
