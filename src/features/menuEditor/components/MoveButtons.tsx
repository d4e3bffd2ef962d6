import type { ReactElement } from 'react';

import { CircleButton, Row, useIsOffline } from '../../../components';
import { t } from '../../../i18n';

type Props = {
  name: string;
  index: number;
  siblingCount: number;
  onMove: (index: number) => unknown;
};

export function MoveButtons({ name, index, siblingCount, onMove }: Props): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Row gap="xs">
      <CircleButton
        icon="arrow-up"
        label={t('restaurant.menu.moveUp', { name })}
        disabled={isOffline || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <CircleButton
        icon="arrow-down"
        label={t('restaurant.menu.moveDown', { name })}
        disabled={isOffline || index === siblingCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
