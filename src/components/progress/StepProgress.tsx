import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Flex';
import { ProgressBar } from './ProgressBar';

type Props = { steps: readonly string[]; currentIndex: number };

export function StepProgress({ steps, currentIndex }: Props): ReactElement {
  const label = t('common.step', {
    position: currentIndex + 1,
    total: steps.length,
    name: steps[currentIndex] ?? '',
  });
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs" align="flex-start">
      {steps.map((step, index) => (
        <Column key={step} flex gap="xs">
          <ProgressBar ratio={index <= currentIndex ? 1 : 0} />
          <AppText
            variant={index === currentIndex ? 'pill' : 'caption'}
            color={index === currentIndex ? 'accent' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {step}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
