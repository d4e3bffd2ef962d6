import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { Gradient } from './Gradient';

/** A card in the accent's gradient that lays out `children` in a row. */
export function GradientCard({ children }: PropsWithChildren): ReactElement {
  return <Gradient style={styles.card}>{children}</Gradient>;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
  },
});
