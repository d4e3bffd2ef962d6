import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Illustration } from '../display/Illustration';
import type { IllustrationName } from '../display/illustrationSources';
import { Row } from '../layout/Flex';
import type { ChoiceOption, ChoiceProps } from '../types';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Below this share of the window width per option, the tiles wrap into two columns. */
const MIN_WIDTH_PER_OPTION = 96;

type TileOption<Value> = ChoiceOption<Value> & {
  description?: string;
  illustration?: IllustrationName;
};

export function OptionTiles<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldProps & ChoiceProps<Value, TileOption<Value>>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWrapped = width / options.length < MIN_WIDTH_PER_OPTION * fontScale;
  return (
    <FieldFrame {...frameProps}>
      <Row
        role="radiogroup"
        aria-label={frameProps.label}
        gap="sm"
        align="stretch"
        wrap={isWrapped}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.tile,
                isWrapped && styles.wrappedTile,
                isSelected && styles.selectedTile,
              ]}
            >
              {option.illustration && <Illustration name={option.illustration} size={44} />}
              <AppText
                variant={options.length > 3 ? 'pill' : 'row'}
                color={isSelected ? 'accent' : 'text'}
                align="center"
              >
                {option.label}
              </AppText>
              {option.description ? (
                <AppText
                  variant="caption"
                  color="textMuted"
                  align="center"
                  style={styles.description}
                >
                  {option.description}
                </AppText>
              ) : null}
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrappedTile: { flexBasis: '40%' },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  description: { paddingHorizontal: spacing.sm },
}));
