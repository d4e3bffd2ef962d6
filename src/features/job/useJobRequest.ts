import { useNavigation } from '@react-navigation/native';

import { useCreateJobMutation, type JobRequest } from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';

type JobRequester = {
  /** Creates the job and opens its tracking above Home. Rejects with an `ApiError`. */
  requestJob: (request: JobRequest) => Promise<void>;
  isRequesting: boolean;
};

export function useJobRequest(): JobRequester {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const [createJob, { isLoading }] = useCreateJobMutation();

  async function requestJob(request: JobRequest): Promise<void> {
    const job = await createJob(request).unwrap();
    haptics.play('success');
    navigation.reset({
      index: 1,
      routes: [{ name: 'RoleHome' }, { name: 'Tracking', params: { jobId: job.id } }],
    });
  }

  return { requestJob, isRequesting: isLoading };
}
