import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Column,
  DeleteButton,
  FilterChips,
  FormIntro,
  FormScaffold,
  FormTextField,
  Icon,
  requireText,
} from '../../components';
import { SavedAddressMap } from '../../features/account/components/SavedAddressMap';
import { FormAddressField } from '../../features/address/components/FormAddressField';
import { getSavedAddressIcon } from '../../features/address/savedAddressIcon';
import { runAction } from '../../features/connection/runAction';
import { t } from '../../i18n';
import {
  useCreateSavedAddressMutation,
  useDeleteSavedAddressMutation,
  useListSavedAddressesQuery,
  useUpdateSavedAddressMutation,
} from '../../redux/api';
import type { AddressDraft } from '../../redux/slices/addressDraftsSlice';
import type { ScreenProps } from '../screenProps';

const SUGGESTED_LABELS = ['home', 'work', 'gym', 'school'] as const;

type Values = { label: string; address: AddressDraft };

export function SavedAddressFormScreen({
  route,
  navigation,
}: ScreenProps<'SavedAddressForm'>): ReactElement {
  const savedAddress = useListSavedAddressesQuery().data?.items.find(
    ({ id }) => id === route.params?.addressId,
  );
  const [createSavedAddress] = useCreateSavedAddressMutation();
  const [updateSavedAddress] = useUpdateSavedAddressMutation();
  const [deleteSavedAddress, deletion] = useDeleteSavedAddressMutation();
  const isDeleting = deletion.isLoading || deletion.isSuccess;
  const { control, formState, handleSubmit, setValue } = useForm<Values>({
    defaultValues: { label: savedAddress?.label ?? '', address: savedAddress },
  });
  const [label, address] = useWatch({ control, name: ['label', 'address'] });
  const icon = getSavedAddressIcon(label);
  const suggestions = SUGGESTED_LABELS.map((name) => t(`account.addresses.${name}`));

  async function saveAddress(values: Values): Promise<void> {
    const { text, lat, lng } = values.address;
    const savedAddressInput = { label: values.label.trim(), text, lat, lng };
    if (savedAddress) await updateSavedAddress({ id: savedAddress.id, savedAddressInput }).unwrap();
    else await createSavedAddress(savedAddressInput).unwrap();
    navigation.goBack();
  }

  async function removeAddress(id: string): Promise<void> {
    await deleteSavedAddress(id).unwrap();
    navigation.goBack();
  }

  return (
    <FormScaffold
      title={t(savedAddress ? 'account.addresses.editTitle' : 'account.addresses.addTitle')}
      actions={
        savedAddress && (
          <DeleteButton
            label={t('account.addresses.delete')}
            title={t('account.addresses.deleteTitle', { label: savedAddress.label })}
            message={t('account.addresses.deleteMessage')}
            busy={isDeleting}
            onConfirm={() => void runAction(() => removeAddress(savedAddress.id))}
          />
        )
      }
      submitLabel={t('common.save')}
      isDirty={formState.isDirty && !isDeleting}
      isSubmitting={formState.isSubmitting}
      onSubmit={() => runAction(handleSubmit(saveAddress))}
    >
      {address ? (
        <SavedAddressMap addresses={[{ ...address, label }]} />
      ) : (
        <FormIntro
          illustration="house"
          title={t('account.addresses.introTitle')}
          message={t('account.addresses.introMessage')}
        />
      )}
      <FormAddressField
        control={control}
        name="address"
        field="savedAddress"
        label={t('account.addresses.address')}
      />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="label"
          rules={{ validate: requireText }}
          label={t('account.addresses.label')}
          placeholder={t('account.addresses.labelPlaceholder')}
          leading={<Icon name={icon} color="accent" />}
          maxLength={40}
        />
        <FilterChips
          label={t('account.addresses.suggestions')}
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={label}
          onChange={(suggestion) =>
            setValue('label', suggestion, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Column>
    </FormScaffold>
  );
}
