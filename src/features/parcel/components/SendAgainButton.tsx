import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { parcelDraftSet } from '../../../redux/slices/parcelDraftSlice';
import { getDrop, getPickup } from '../../job/jobStops';
import { createParcelDraft } from '../parcelDraft';

type Props = { job: Job; label?: string };

export function SendAgainButton({ job, label = t('parcel.sendAgain') }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function openForm(): void {
    dispatch(addressDraftSet({ field: 'parcelPickup', address: getPickup(job) }));
    dispatch(addressDraftSet({ field: 'parcelDrop', address: getDrop(job) }));
    dispatch(parcelDraftSet(createParcelDraft(job.parcel)));
    navigation.navigate('SendItem');
  }

  return <Button icon="repeat" label={label} onPress={openForm} />;
}
