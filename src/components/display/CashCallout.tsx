import type { ReactElement } from 'react';

import { formatMinorUnits } from '../../i18n';
import { Row } from '../layout/Flex';
import { Surface } from '../layout/Surface';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { TitleBlock } from './TitleBlock';

type Props = {
  label: string;
  /** In minor units. */
  amount: number;
};

export function CashCallout({ label, amount }: Props): ReactElement {
  return (
    <Surface variant="soft" padding="md">
      <Row accessible>
        <Illustration name="cash" size={32} />
        <TitleBlock title={label} />
        <AppText variant="sheetTitle" role="none">
          {formatMinorUnits(amount)}
        </AppText>
      </Row>
    </Surface>
  );
}
