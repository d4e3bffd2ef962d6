import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCreateJobMutation, type JobRequest } from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';
import { runAction } from '../connection/runAction';

type JobRequester = {
  /** Creates the job and opens its tracking above Home. */
  requestJob: (request: JobRequest, onCreated?: () => void) => void;
  isRequesting: boolean;
  /** True while `expectedTotal` is the new total with which the server rejected a request. */
  hasPriceChanged: boolean;
};

/** `expectedTotal` is the total on the screen. The server creates no job at any other total. */
export function useJobRequest(expectedTotal: number | undefined): JobRequester {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const [createJob, { isLoading }] = useCreateJobMutation();
  const [changedTotal, setChangedTotal] = useState<number>();

  async function submitRequest(request: JobRequest): Promise<void> {
    const job = await createJob({ ...request, expectedTotal }).unwrap();
    haptics.play('success');
    navigation.reset({
      index: 1,
      routes: [{ name: 'RoleHome' }, { name: 'Tracking', params: { jobId: job.id } }],
    });
  }

  return {
    requestJob: (request, onCreated) =>
      // A 409 invalidates the quote, and the new quote reports the cause on the screen.
      void runAction(() => submitRequest(request).then(onCreated), {
        total_changed: ({ details }) => setChangedTotal(details?.total),
        items_unavailable: () => undefined,
        restaurant_closed: () => undefined,
      }),
    isRequesting: isLoading,
    hasPriceChanged: expectedTotal !== undefined && expectedTotal === changedTotal,
  };
}
