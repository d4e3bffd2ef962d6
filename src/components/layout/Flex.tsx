import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme';

type Props = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: boolean | number;
};

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: Props): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, Boolean(flex) && { flex: Number(flex) }, style]} {...viewProps} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" style={[layout, style]} {...props} />;
}
