import type { CountryCode } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Icon,
  ModalSheet,
  Pill,
  TextField,
  Touchable,
  type TextFieldProps,
} from '../../../components';
import { t } from '../../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { formatCallingCode, formatExampleNumber, getCountryName } from '../countries';
import { updatePhoneText, type PhoneInput } from '../phoneInput';
import { CountryList } from './CountryList';

export type PhoneFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  value: PhoneInput;
  onChange: (value: PhoneInput) => void;
};

export function PhoneField({ value, onChange, ...fieldProps }: PhoneFieldProps): ReactElement {
  const styles = useStyles();
  const [isSelectingCountry, setIsSelectingCountry] = useState(false);

  function selectCountry(country: CountryCode): void {
    onChange({ ...value, country });
    setIsSelectingCountry(false);
  }

  const countryButton = (
    <Touchable
      label={t('common.phone.country', { name: getCountryName(value.country) })}
      onPress={() => setIsSelectingCountry(true)}
      style={styles.countryButton}
    >
      <Pill label={value.country} />
      <AppText variant="row">{formatCallingCode(value.country)}</AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );

  return (
    <>
      <TextField
        inputMode="tel"
        autoComplete="tel"
        maxLength={32}
        placeholder={formatExampleNumber(value.country)}
        leading={countryButton}
        value={value.text}
        onChangeText={(text) => onChange(updatePhoneText(value, text))}
        {...fieldProps}
      />
      <ModalSheet
        scrollable={false}
        visible={isSelectingCountry}
        title={t('common.phone.countryTitle')}
        onClose={() => setIsSelectingCountry(false)}
      >
        <CountryList selectedCode={value.country} onSelect={selectCountry} />
      </ModalSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  countryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -spacing.xs,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
