import type { ReactElement } from 'react';

import { Illustration, Pill, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Rating } from '../../../redux/api';

type Props = { name: string; rating: Rating };

export function GivenRating({ name, rating: { stars, comment } }: Props): ReactElement {
  return (
    <Surface padding="md">
      <Row>
        <Illustration name="star" size={32} />
        <TitleBlock
          title={t('job.rating.given', { name })}
          subtitle={comment ? t('job.quote', { text: comment }) : undefined}
        />
        <Pill tone="warning" label={t('common.rating.stars', { count: stars })} />
      </Row>
    </Surface>
  );
}
