import type { ReactElement } from 'react';

import { createThemedStyles, spacing } from '../../theme';
import type { IconName } from '../display/Icon';
import { useBottomPadding } from '../scaffolds/useBottomPadding';
import type { LabeledAction } from '../types';
import { Button } from './Button';

export function FloatingActionButton(props: LabeledAction & { icon: IconName }): ReactElement {
  const styles = useStyles();
  const bottom = useBottomPadding();
  return <Button {...props} style={[styles.button, { bottom }]} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: { position: 'absolute', right: spacing.lg, boxShadow: shadows.floating },
}));
