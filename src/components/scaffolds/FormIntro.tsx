import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Circle } from '../display/Circle';
import { Illustration } from '../display/Illustration';
import type { IllustrationName } from '../display/illustrationSources';
import { Column } from '../layout/Flex';
import { Gradient } from '../layout/Gradient';

type Props = { illustration: IllustrationName; title: string; message: string };

export function FormIntro({ illustration, title, message }: Props): ReactElement {
  return (
    <Gradient style={styles.card}>
      <Column flex gap="xs">
        <AppText variant="section" color="onGradient">
          {title}
        </AppText>
        <AppText variant="metadata" color="onGradientMuted">
          {message}
        </AppText>
      </Column>
      <Circle size={84} color="glass">
        <Illustration name={illustration} size={58} />
      </Circle>
    </Gradient>
  );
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
