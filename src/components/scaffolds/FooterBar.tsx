import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Column } from '../layout/Flex';
import { useBottomPadding } from './useBottomPadding';

export function FooterBar(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <Column style={[styles.bar, { paddingBottom }]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
