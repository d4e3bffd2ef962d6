import type { ReactElement } from 'react';

import { IconBadge, IllustrationTile, Pulse, Row, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { DriverKind } from '../../../redux/api';

type Props = { kind: DriverKind; isOnline: boolean };

export function AvailabilityHeader({ kind, isOnline }: Props): ReactElement {
  if (isOnline) {
    return (
      <Row>
        <TitleBlock
          variant="sheetTitle"
          title={t(`driver.searching.title.${kind}`)}
          subtitle={t('driver.searching.message')}
        />
        <Pulse size={64}>
          <IconBadge icon="radio" />
        </Pulse>
      </Row>
    );
  }
  return (
    <Row>
      <TitleBlock
        variant="sheetTitle"
        title={t(`driver.offline.title.${kind}`)}
        subtitle={t(`driver.offline.message.${kind}`)}
      />
      <IllustrationTile name={kind === 'driver' ? 'key' : 'package'} />
    </Row>
  );
}
