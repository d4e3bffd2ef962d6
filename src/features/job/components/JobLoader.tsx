import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyView, ErrorView, StackScaffold } from '../../../components';
import { t } from '../../../i18n';
import { isApiError, useGetJobQuery, type Job } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { getJobAccent } from '../jobAppearance';

type Props = {
  jobId: string;
  /** The screen title until the job has loaded. */
  title: string;
  skeleton: ReactElement;
  children: (job: Job) => ReactElement;
};

/** Renders a screen's loading and error states, then `children` in the job's accent. */
export function JobLoader({ jobId, title, skeleton, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { currentData: job, error, refetch } = useGetJobQuery(jobId);

  if (isApiError(error) && error.status === 404) {
    return (
      <StackScaffold title={title}>
        <EmptyView
          illustration="compass"
          title={t('job.notFound.title')}
          message={t('job.notFound.message')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </StackScaffold>
    );
  }
  if (job) return <AccentProvider accent={getJobAccent(job)}>{children(job)}</AccentProvider>;

  return (
    <StackScaffold title={title}>
      {error ? <ErrorView onRetry={refetch} /> : skeleton}
    </StackScaffold>
  );
}
