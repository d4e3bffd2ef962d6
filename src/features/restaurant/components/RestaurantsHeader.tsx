import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  BackButton,
  FocusedStatusBar,
  Gradient,
  Icon,
  Row,
  SearchField,
  Touchable,
  useIsNarrowLayout,
} from '../../../components';
import { t } from '../../../i18n';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

type Props = {
  addressText?: string;
  searchText: string;
  action: ReactNode;
  onAddressPress: () => void;
  onSearchTextChange: (text: string) => void;
};

export function RestaurantsHeader({
  addressText = t('food.chooseAddress'),
  searchText,
  action,
  onAddressPress,
  onSearchTextChange,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <FocusedStatusBar style="light" />
      <Row>
        <BackButton variant="glass" />
        <Touchable
          label={`${t('food.deliverTo')} ${addressText}`}
          style={styles.address}
          onPress={onAddressPress}
        >
          <AppText variant="metadata" color="onGradient">
            {t('food.deliverTo')}
          </AppText>
          <Row gap="xs">
            <AppText
              variant="section"
              color="onGradient"
              numberOfLines={1}
              style={styles.addressText}
            >
              {addressText}
            </AppText>
            <Icon name="chevron-down" size={18} color="onGradient" />
          </Row>
        </Touchable>
        {action}
      </Row>
      <SearchField
        label={t('food.restaurants.search')}
        placeholder={t(isNarrow ? 'food.restaurants.shortSearch' : 'food.restaurants.search')}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  address: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  addressText: { flexShrink: 1 },
});
