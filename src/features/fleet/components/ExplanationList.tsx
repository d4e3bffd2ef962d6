import type { ReactElement } from 'react';

import { IllustrationTile, ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';

const ENTRIES = {
  console: [
    { name: 'vehicles', illustration: 'calendar' },
    { name: 'drivers', illustration: 'map' },
    { name: 'earnings', illustration: 'chart' },
  ],
  invite: [
    { name: 'inviteStep', illustration: 'envelope' },
    { name: 'joinStep', illustration: 'phone' },
    { name: 'assignStep', illustration: 'key' },
  ],
} as const;

export function ExplanationList({ topic }: { topic: keyof typeof ENTRIES }): ReactElement {
  return (
    <ListGroup title={t(`fleet.explanation.${topic}Title`)}>
      {ENTRIES[topic].map(({ name, illustration }) => (
        <ListRow
          key={name}
          leading={<IllustrationTile name={illustration} size={48} />}
          title={t(`fleet.explanation.${name}`)}
          subtitle={t(`fleet.explanation.${name}Detail`)}
        />
      ))}
    </ListGroup>
  );
}
