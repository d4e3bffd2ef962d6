import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

type Props = FieldProps & {
  value?: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field whose value is chosen in another screen or a sheet. */
export function PressableField({
  value,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  const text = value || placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${frameProps.label}, ${text}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(frameProps.error) && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} color="accent" />}
        <AppText
          variant="input"
          color={value ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginVertical: spacing.sm },
});
