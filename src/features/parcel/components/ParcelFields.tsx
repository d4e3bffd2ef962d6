import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';

import {
  FormTextField,
  OptionTiles,
  requireText,
  SectionTitle,
  SelectField,
} from '../../../components';
import { t } from '../../../i18n';
import type { ItemType, ParcelSize } from '../../../redux/api';
import type { ParcelDraft } from '../../../redux/slices/parcelDraftSlice';
import { FormPhoneField } from '../../phone/components/FormPhoneField';

const ITEM_TYPES: ItemType[] = ['document', 'package', 'groceries', 'other'];
const PARCEL_SIZES: ParcelSize[] = ['S', 'M', 'L'];

export function ParcelFields({ control }: { control: Control<ParcelDraft> }): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name="itemType"
        render={({ field }) => (
          <OptionTiles
            label={t('parcel.itemTypeLabel')}
            options={ITEM_TYPES.map((value) => ({
              value,
              label: t(`job.itemType.${value}`),
              illustration: value,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="size"
        render={({ field }) => (
          <SelectField
            label={t('parcel.sizeLabel')}
            options={PARCEL_SIZES.map((value) => ({ value, label: t(`parcel.size.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionTitle title={t('parcel.recipient')} />
      <FormTextField
        control={control}
        name="recipientName"
        label={t('parcel.recipientName')}
        placeholder={t('parcel.recipientNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={100}
        rules={{ validate: requireText }}
      />
      <FormPhoneField control={control} name="recipientPhone" label={t('parcel.recipientPhone')} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('parcel.note')}
        hint={t('common.optional')}
        placeholder={t('parcel.notePlaceholder')}
        maxLength={500}
      />
    </>
  );
}
