import type { ReactElement } from 'react';

import { AppText, Column, Icon, Illustration, Row, Touchable } from '../../../components';
import { formatDuration, formatMinorUnits, t } from '../../../i18n';
import type { QuoteOption, RideClass } from '../../../redux/api';
import { createThemedStyles, radii, spacing } from '../../../theme';

type Props = { option: QuoteOption; isSelected: boolean; onSelect: (rideClass: RideClass) => void };

export function RideOption({ option, isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { rideClass = 'economy', seats = 0, total, pickupEtaS } = option;
  const name = t(`job.rideClass.${rideClass}`);
  const price = formatMinorUnits(total);
  const availability =
    pickupEtaS === undefined
      ? t('ride.booking.noDrivers')
      : t('ride.booking.pickupEta', { duration: formatDuration(pickupEtaS) });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, price, availability, t('ride.booking.seats', { count: seats })].join(', ')}
      style={[styles.option, isSelected && styles.selected]}
      onPress={() => onSelect(rideClass)}
    >
      <Column style={styles.illustration}>
        <Illustration name={rideClass} size={54} />
      </Column>
      <Column flex gap="none" style={styles.texts}>
        <Row gap="xs" wrap>
          <AppText variant="row" style={styles.name}>
            {name}
          </AppText>
          <Icon name="user" size={12} color="textMuted" />
          <AppText variant="metadata" color="textMuted">
            {seats}
          </AppText>
        </Row>
        <AppText variant="metadata" color="textMuted">
          {availability}
        </AppText>
      </Column>
      <AppText variant="section">{price}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  // The cars are drawn in the lower part of their square images.
  illustration: { paddingBottom: spacing.sm },
  texts: { paddingVertical: spacing.xs },
  name: { marginRight: spacing.xs },
}));
