import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import type { ChoiceProps } from '../types';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            {/* On Android, a flattened view loses its radius when it gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="row"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.control },
  touchTarget: { flex: 1, padding: spacing.xs, borderRadius: radii.full },
  segment: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
  label: { fontSize: 14 },
}));
