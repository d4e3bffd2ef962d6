import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Illustration } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';
import { UploadedImage } from '../../photo/components/UploadedImage';

type Props = { url?: string; size: number; isDimmed?: boolean };

export function DishImage({ url, size, isDimmed = false }: Props): ReactElement {
  const styles = useStyles();
  const square = { width: size, height: size };
  return (
    <View style={[styles.frame, square, isDimmed && styles.dimmed]}>
      {url ? (
        <UploadedImage url={url} style={square} />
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
