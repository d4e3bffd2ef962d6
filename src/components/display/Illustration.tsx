import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { illustrationSources, type IllustrationName } from './illustrationSources';

type Props = { name: IllustrationName; size: number };

export function Illustration({ name, size }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={illustrationSources[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
