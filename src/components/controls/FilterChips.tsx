import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import type { ChoiceProps } from '../types';
import { Touchable } from './Touchable';

/** Distance from the left edge at which the selected chip stops after scrolling. */
const SELECTED_CHIP_INSET = 96;

export function FilterChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value | undefined, number>());

  useEffect(() => {
    const offset = chipOffsets.current.get(value);
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [value, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={(event) => chipOffsets.current.set(option.value, event.nativeEvent.layout.x)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    maxWidth: 240,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
