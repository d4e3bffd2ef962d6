import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Icon, Touchable } from '../../../components';
import { t } from '../../../i18n';
import { CONTROL_HEIGHT, createThemedStyles, radii, spacing } from '../../../theme';

export function DestinationButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  // Search returns to the screen below it, so the booking screen is pushed first.
  function openDestinationSearch(): void {
    navigation.navigate('RideBooking');
    navigation.navigate('AddressSearch', { field: 'rideDrop' });
  }

  return (
    <Touchable label={t('ride.home.search')} style={styles.button} onPress={openDestinationSearch}>
      <Icon name="search" />
      <AppText variant="row" color="textMuted">
        {t('ride.home.search')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.control : colors.surface,
  },
}));
