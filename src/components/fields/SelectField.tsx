import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, typography, useTheme } from '../../theme';
import type { ChoiceProps } from '../types';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

/** The platform's picker: a dropdown on Android and a three-row wheel on iOS. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldProps & ChoiceProps<Value>): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <FieldFrame {...frameProps}>
      <View style={[fieldStyles.box, Boolean(frameProps.error) && fieldStyles.invalid]}>
        <Picker
          accessibilityLabel={frameProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_value, index) => {
            const option = options[index];
            if (option) onChange(option.value);
          }}
          dropdownIconColor={colors.textMuted}
          style={[fieldStyles.input, styles.picker]}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { borderWidth: 0, backgroundColor: colors.surface },
  wheel: { ...typography.input, height: 112, color: colors.text },
}));
