import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BarChart,
  Column,
  Gradient,
  Illustration,
  Row,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { formatDateRange, formatMinorUnits } from '../../../i18n';
import type { Earnings } from '../../../redux/api';
import { radii, spacing } from '../../../theme';
import { createChartBars } from '../chartBars';
import { getTripSummary } from '../earningsLabels';

const SKELETON_HEIGHT = 284;

type Props = { earnings: Earnings | undefined; isError: boolean };

/** The total of a period over its chart; a skeleton while `earnings` is loading. */
export function EarningsCard({ earnings, isError }: Props): ReactElement | null {
  if (!earnings && isError) return null;
  if (!earnings) {
    return (
      <SkeletonGroup>
        <Skeleton height={SKELETON_HEIGHT} radius={radii.tile} />
      </SkeletonGroup>
    );
  }
  const hasChart = earnings.byDay.length > 1 && earnings.tripCount > 0;

  return (
    <Gradient style={styles.card}>
      <Row>
        <Column flex gap="none">
          <AppText variant="metadata" color="onGradientMuted">
            {formatDateRange(earnings.from, earnings.to)}
          </AppText>
          <AppText variant="amount" color="onGradient">
            {formatMinorUnits(earnings.total)}
          </AppText>
          <AppText color="onGradientMuted">{getTripSummary(earnings)}</AppText>
        </Column>
        {!hasChart && <Illustration name="moneyBag" size={72} />}
      </Row>
      {hasChart && (
        <BarChart bars={createChartBars(earnings.byDay)} formatValue={formatMinorUnits} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.tile },
});
