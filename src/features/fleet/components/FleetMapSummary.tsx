import type { ReactElement } from 'react';

import { Column, IllustrationTile, Pill, Row, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { FleetPosition } from '../../../redux/api';
import { DriverLinkCard } from './DriverLinkCard';

type Props = { positions: FleetPosition[]; selectedPosition: FleetPosition | undefined };

export function FleetMapSummary({ positions, selectedPosition }: Props): ReactElement {
  if (positions.length === 0) {
    return (
      <Row>
        <IllustrationTile name="sleeping" />
        <TitleBlock
          variant="section"
          title={t('fleet.map.emptyTitle')}
          subtitle={t('fleet.map.emptyMessage')}
        />
      </Row>
    );
  }
  const onJobCount = positions.filter(({ activity }) => activity === 'on_job').length;

  return (
    <>
      <Row>
        <TitleBlock
          variant="section"
          title={t('fleet.map.workingCount', { count: positions.length })}
          subtitle={t('fleet.map.hint')}
        />
        <Column gap="xs" align="flex-end">
          <Pill tone="success" label={t('fleet.map.onJobCount', { total: onJobCount })} />
          <Pill
            tone="neutral"
            label={t('fleet.map.waitingCount', { total: positions.length - onJobCount })}
          />
        </Column>
      </Row>
      {selectedPosition && (
        <DriverLinkCard driver={selectedPosition} subtitle={selectedPosition.plate} />
      )}
    </>
  );
}
