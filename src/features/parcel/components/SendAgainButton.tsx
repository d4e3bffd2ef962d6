import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { parcelDraftSet, selectParcelDraft } from '../../../redux/slices/parcelDraftSlice';
import { getDrop, getPickup } from '../../job/jobStops';
import { createParcelDraft, hasTypedText } from '../parcelDraft';

type Props = { job: Job; label?: string };

export function SendAgainButton({ job, label = t('parcel.sendAgain') }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectParcelDraft);
  const [isConfirming, setIsConfirming] = useState(false);

  function openForm(): void {
    setIsConfirming(false);
    dispatch(addressDraftSet({ field: 'parcelPickup', address: getPickup(job) }));
    dispatch(addressDraftSet({ field: 'parcelDrop', address: getDrop(job) }));
    dispatch(parcelDraftSet(createParcelDraft(job.parcel)));
    navigation.navigate('SendItem');
  }

  return (
    <>
      <Button
        icon="repeat"
        label={label}
        onPress={() => (draft && hasTypedText(draft) ? setIsConfirming(true) : openForm())}
      />
      <ConfirmSheet
        visible={isConfirming}
        illustration="package"
        title={t('parcel.replaceDraft.title')}
        message={t('parcel.replaceDraft.message')}
        confirmLabel={t('parcel.replaceDraft.confirm')}
        onConfirm={openForm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
