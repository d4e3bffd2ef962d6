import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

/** `ratio` is the filled share of the bar, from 0 to 1. */
export function ProgressBar({ ratio }: { ratio: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: 5, borderRadius: radii.full, backgroundColor: colors.accent },
}));
