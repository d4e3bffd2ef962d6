import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

type Props = FieldProps & {
  length: number;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
  disabled?: boolean;
  /** Lets the system fill in a code received by SMS or e-mail. */
  isOneTimeCode?: boolean;
};

/** One box per digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeBoxes({
  length,
  value,
  onChange,
  onComplete,
  autoFocus,
  disabled = false,
  isOneTimeCode = false,
  ...frameProps
}: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = isFocused && !disabled ? Math.min(value.length, length - 1) : undefined;

  function updateCode(text: string): void {
    const code = (text.match(/\d/g) ?? []).slice(0, length).join('');
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={disabled && styles.disabled}>
        <Row aria-hidden gap={length > 4 ? 'sm' : 'md'}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                Boolean(frameProps.error) && styles.invalid,
                index === cursorIndex && fieldStyles.focused,
              ]}
            >
              <AppText variant="title" role="none">
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={frameProps.label}
          value={value}
          onChangeText={updateCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          editable={!disabled}
          inputMode="numeric"
          autoComplete={isOneTimeCode ? 'one-time-code' : 'off'}
          caretHidden
          style={[fieldStyles.input, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disabled: { opacity: 0.5 },
  box: {
    flex: 1,
    minHeight: 62,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radii.control,
  },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
}));
