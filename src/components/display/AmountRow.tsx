import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatMinorUnits } from '../../i18n';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';

type Props = {
  label: string;
  /** In minor units. */
  amount: number;
  emphasized?: boolean;
};

export function AmountRow({ label, amount, emphasized }: Props): ReactElement {
  return (
    <Row accessible>
      <AppText
        variant={emphasized ? 'section' : 'body'}
        color={emphasized ? 'text' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={emphasized ? 'section' : 'row'}>{formatMinorUnits(amount)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
