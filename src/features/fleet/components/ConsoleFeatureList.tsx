import type { ReactElement } from 'react';

import { IllustrationTile, ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';

const FEATURES = [
  { name: 'vehicles', illustration: 'calendar' },
  { name: 'drivers', illustration: 'map' },
  { name: 'earnings', illustration: 'chart' },
] as const;

export function ConsoleFeatureList(): ReactElement {
  return (
    <ListGroup title={t('fleet.form.featuresTitle')}>
      {FEATURES.map(({ name, illustration }) => (
        <ListRow
          key={name}
          leading={<IllustrationTile name={illustration} size={48} />}
          title={t(`fleet.form.${name}`)}
          subtitle={t(`fleet.form.${name}Detail`)}
        />
      ))}
    </ListGroup>
  );
}
