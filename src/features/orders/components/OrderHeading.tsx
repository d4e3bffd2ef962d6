import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { formatMinorUnits } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { getFirstName, getItemCountLabel, getPartyName } from '../../job/jobLabels';

export function OrderHeading({ order }: { order: Job }): ReactElement {
  const { reference, customer, food } = order;

  return (
    <View accessible style={styles.heading}>
      <AppText variant="section" numberOfLines={1}>
        #{reference} · {getFirstName(getPartyName(customer))}
      </AppText>
      {food && (
        <AppText variant="metadata" color="textMuted">
          {getItemCountLabel(food.lines)} · {formatMinorUnits(food.subtotal)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
});
