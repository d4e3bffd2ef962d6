import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { EmptyView, ErrorView, ScrollContent, SkeletonRows, StackScaffold } from '../../components';
import { useOpenRoleHome } from '../../features/session/useOpenRoleHome';
import { t } from '../../i18n';
import { isApiError, useGetJobQuery, type Job } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

/** Loads a job and replaces itself with the screen that suits the viewer's role and its status. */
export function JobLinkScreen({ route, navigation }: ScreenProps<'JobLink'>): ReactElement {
  const { jobId } = route.params;
  const openRoleHome = useOpenRoleHome();
  const { currentData: job, error, isFetching, refetch } = useGetJobQuery(jobId);
  const isUnknownJob = isApiError(error) && (error.status === 404 || error.status === 400);

  const openJob = useEffectEvent(({ id, active, viewerRole }: Job) => {
    const screenName = viewerRole === 'customer' ? 'Tracking' : 'JobInProgress';
    const isAlreadyOpen = navigation
      .getState()
      .routes.some(
        ({ name, params }) => name === screenName && (params as { jobId: string }).jobId === id,
      );

    if (!active || viewerRole === 'fleet') {
      navigation.replace('Receipt', { jobId: id });
    } else if (viewerRole === 'restaurant') {
      openRoleHome('restaurant');
    } else if (isAlreadyOpen) {
      navigation.popTo(screenName, { jobId: id });
    } else {
      navigation.replace(screenName, { jobId: id });
    }
  });

  useEffect(() => {
    if (job && !isUnknownJob) {
      openJob(job);
    }
  }, [isUnknownJob, job]);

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
