import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  GradientCard,
  Illustration,
  type IllustrationName,
} from '../../../components';
import { formatMinorUnits } from '../../../i18n';

type Props = { label: string; amount: number; detail: string; illustration: IllustrationName };

export function AmountCard({ label, amount, detail, illustration }: Props): ReactElement {
  return (
    <GradientCard>
      <Column flex gap="none">
        <AppText variant="label" color="onGradientMuted">
          {label}
        </AppText>
        <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {formatMinorUnits(amount)}
        </AppText>
        <AppText variant="metadata" color="onGradientMuted">
          {detail}
        </AppText>
      </Column>
      <Illustration name={illustration} size={72} />
    </GradientCard>
  );
}
