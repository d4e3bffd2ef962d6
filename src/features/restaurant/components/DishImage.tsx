import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Illustration } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';
import { UploadedImage } from '../../photo/components/UploadedImage';

type Props = { url?: string; size: number; width?: DimensionValue; isDimmed?: boolean };

export function DishImage({ url, size, width = size, isDimmed = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width, height: size }, isDimmed && styles.dimmed]}>
      {url ? (
        <UploadedImage url={url} style={StyleSheet.absoluteFill} />
      ) : (
        <Illustration name="plate" size={size * 0.64} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  dimmed: { opacity: 0.5 },
}));
