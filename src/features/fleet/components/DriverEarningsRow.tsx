import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Avatar, Column, ProgressBar, Row, Surface } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { DriverEarnings } from '../../../redux/api';

type Props = {
  earnings: DriverEarnings;
  /** The total that fills the bar. */
  highestTotal: number;
  onPress: (() => void) | undefined;
};

export function DriverEarningsRow({ earnings, highestTotal, onPress }: Props): ReactElement {
  const name = earnings.name || t('job.deletedAccount');
  const total = formatMinorUnits(earnings.total);
  const trips = t('job.tripCount', { count: earnings.tripCount });

  return (
    <Surface padding="md" label={`${name}, ${total}, ${trips}`} onPress={onPress}>
      <Row>
        <Avatar name={name} />
        <Column flex gap="sm">
          <AppText variant="row" numberOfLines={1}>
            {name}
          </AppText>
          <ProgressBar ratio={earnings.total / Math.max(1, highestTotal)} />
        </Column>
        <Column gap="none" align="flex-end" style={styles.figures}>
          <AppText variant="row">{total}</AppText>
          <AppText variant="metadata" color="textMuted">
            {trips}
          </AppText>
        </Column>
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // A shared width keeps the bars of all rows on one scale.
  figures: { minWidth: 68 },
});
