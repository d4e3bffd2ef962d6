import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
