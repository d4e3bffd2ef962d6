import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { CircleButton } from '../controls/CircleButton';
import { Icon } from '../display/Icon';
import { InputBox, type InputBoxProps } from './InputBox';

type Props = InputBoxProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactElement {
  const { label, value, onChangeText } = props;
  const clearButton = (
    <View style={styles.clearButton}>
      <CircleButton
        icon="x"
        variant="text"
        label={t('common.clear')}
        onPress={() => onChangeText('')}
      />
    </View>
  );
  return (
    <InputBox
      role="searchbox"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="search" />}
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -spacing.md },
});
