import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { PressableField } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  addressDraftCleared,
  selectAddressDraft,
  type AddressDraft,
  type AddressField,
} from '../../../redux/slices/addressDraftsSlice';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, AddressDraft | undefined>;
  field: AddressField;
  label: string;
  hint?: string;
};

/** A required react-hook-form field. It opens the search and moves the chosen draft into the form. */
export function FormAddressField<Values extends FieldValues>({
  control,
  name,
  field,
  ...frameProps
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectAddressDraft(state, field));
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { required: t('account.addresses.addressRequired') } });

  useEffect(() => {
    if (!draft) return;
    onChange(draft);
    dispatch(addressDraftCleared(field));
  }, [draft, field, onChange, dispatch]);

  return (
    <PressableField
      {...frameProps}
      icon="map-pin"
      value={value?.text}
      placeholder={t('account.addresses.addressPlaceholder')}
      error={fieldState.error?.message}
      onPress={() => navigation.navigate('AddressSearch', { field })}
    />
  );
}
