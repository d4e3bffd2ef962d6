import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText, Illustration, Touchable } from '../../../components';
import { normalizeSearchText, t } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getCuisineIllustration } from '../cuisines';

export const CUISINE_CIRCLE_SIZE = 60;

type Props = {
  cuisines: string[];
  value: string;
  /** Receives an empty string when the selected cuisine is pressed again. */
  onChange: (cuisine: string) => void;
};

export function CuisineCircles({ cuisines, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('food.restaurants.cuisines')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {cuisines.map((cuisine) => {
        const isSelected = normalizeSearchText(cuisine) === normalizeSearchText(value);
        return (
          <Touchable
            key={cuisine}
            role="checkbox"
            label={cuisine}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onChange(isSelected ? '' : cuisine)}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Illustration name={getCuisineIllustration(cuisine)} size={36} />
            </View>
            <AppText variant="label" color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
              {cuisine}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: { alignItems: 'center', gap: spacing.xs, maxWidth: 112 },
  circle: {
    width: CUISINE_CIRCLE_SIZE,
    height: CUISINE_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCircle: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
}));
