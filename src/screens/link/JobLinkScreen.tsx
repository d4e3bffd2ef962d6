import { useEffect, type ReactElement } from 'react';

import { EmptyView, ErrorView, ScrollContent, SkeletonRows, StackScaffold } from '../../components';
import { t } from '../../i18n';
import { isApiError, useGetJobQuery } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { roleSelected } from '../../redux/slices/roleSlice';
import type { ScreenProps } from '../screenProps';

/** Loads a job and replaces itself with the screen that suits the viewer's role and its status. */
export function JobLinkScreen({ route, navigation }: ScreenProps<'JobLink'>): ReactElement {
  const { jobId } = route.params;
  const dispatch = useAppDispatch();
  const { currentData: job, error, isFetching, refetch } = useGetJobQuery(jobId);
  const isUnknownJob = isApiError(error) && (error.status === 404 || error.status === 400);

  useEffect(() => {
    if (!job || isUnknownJob) {
      return;
    }
    if (!job.active || job.viewerRole === 'fleet') {
      navigation.replace('Receipt', { jobId: job.id });
    } else if (job.viewerRole === 'restaurant') {
      dispatch(roleSelected('restaurant'));
      navigation.popTo('RoleHome', { screen: 'Orders' });
    } else {
      navigation.replace(job.viewerRole === 'customer' ? 'Tracking' : 'JobInProgress', {
        jobId: job.id,
      });
    }
  }, [dispatch, isUnknownJob, job, navigation]);

  function renderContent(): ReactElement {
    if (isUnknownJob) {
      return (
        <EmptyView
          illustration="compass"
          title={t('system.jobLink.notFoundTitle')}
          message={t('system.jobLink.notFoundMessage')}
          action={{ label: t('system.backToHome'), onPress: () => navigation.popTo('RoleHome') }}
        />
      );
    }
    return error && !isFetching ? <ErrorView onRetry={refetch} /> : <SkeletonRows />;
  }

  return (
    <StackScaffold title={t('system.jobLink.title')}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </StackScaffold>
  );
}
