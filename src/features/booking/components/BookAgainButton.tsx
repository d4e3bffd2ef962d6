import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { getDrop, getPickup } from '../../job/jobStops';

type Props = { job: Job; label?: string };

export function BookAgainButton({ job, label = t('ride.receipt.bookAgain') }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function openBooking(): void {
    dispatch(addressDraftSet({ field: 'ridePickup', address: getPickup(job) }));
    dispatch(addressDraftSet({ field: 'rideDrop', address: getDrop(job) }));
    navigation.navigate('RideBooking', { rideClass: job.rideClass });
  }

  return <Button icon="repeat" label={label} onPress={openBooking} />;
}
