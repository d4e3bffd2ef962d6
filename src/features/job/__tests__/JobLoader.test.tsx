import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildJob } from '../../../../test/buildJob';
import { createErrorResponse, type FakeResponses } from '../../../../test/fakes/fakeHttp';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import { JobLoader } from '../components/JobLoader';

function renderLoader(responses: FakeResponses) {
  return renderWithProviders(
    <JobLoader jobId="job-1" title="Receipt" skeleton={<Text>Skeleton</Text>}>
      {(job) => <Text>{job.reference}</Text>}
    </JobLoader>,
    { responses },
  );
}

describe('JobLoader', () => {
  it('loads the job on Retry after a server error', async () => {
    const responses: FakeResponses = { 'GET /jobs/job-1': createErrorResponse(500, {}) };
    await renderLoader(responses);
    await screen.findByRole('button', { name: 'Retry' });
    responses['GET /jobs/job-1'] = buildJob();

    await pressButton('Retry');

    expect(await screen.findByText('K7Q2')).toBeOnTheScreen();
  });

  it('offers no Retry for a job that the viewer cannot see', async () => {
    await renderLoader({});

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
