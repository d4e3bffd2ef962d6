import type { ReactElement } from 'react';

import { AppText } from '../display/AppText';
import { Circle } from '../display/Circle';
import { Illustration } from '../display/Illustration';
import type { IllustrationName } from '../display/illustrationSources';
import { Column } from '../layout/Flex';
import { GradientCard } from '../layout/GradientCard';

type Props = { illustration: IllustrationName; title: string; message: string };

export function FormIntro({ illustration, title, message }: Props): ReactElement {
  return (
    <GradientCard>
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
    </GradientCard>
  );
}
