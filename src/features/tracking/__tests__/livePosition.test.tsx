import { act, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildJob } from '../../../../test/buildJob';
import { profileRenders } from '../../../../test/profileRenders';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { livePositionReceived, type LivePosition } from '../../../redux/slices/livePositionsSlice';
import { MARKER_ANIMATION_MS } from '../../../services/mapAdapter';
import { JobLoader } from '../../job/components/JobLoader';
import { ActiveJobView } from '../components/ActiveJobView';

const position = { jobId: 'job-1', lat: -34.89, lng: -56.2, ageMs: 0, etaS: 300 };

/** Renders an accepted ride and returns a function that delivers a `driver:position` event. */
async function renderTracking(ageMs = 0) {
  const { store } = await renderWithProviders(
    <JobLoader jobId="job-1" title="Tracking" skeleton={<></>}>
      {(job) => <ActiveJobView job={job} />}
    </JobLoader>,
    {
      responses: {
        'GET /jobs/job-1': buildJob({ driverPosition: { ...position, ageMs } }),
        'GET /geo/route': { points: [position, { lat: -34.9078, lng: -56.2011 }] },
      },
    },
  );
  await screen.findAllByTestId('map-line');
  return (etaS: number, changes?: Partial<LivePosition>) => {
    const event = { ...position, etaS, receivedAtMs: performance.now() + 1, ...changes };
    return act(async () => store.dispatch(livePositionReceived(event)));
  };
}

function getRouteStart() {
  return screen.getAllByTestId('map-line')[0]?.props.points[0];
}

describe('live position', () => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(false);
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('re-renders only the marker and the ETA', async () => {
    const renderedIds = profileRenders();
    const emitPosition = await renderTracking();
    renderedIds.clear();

    await emitPosition(120);

    expect([...renderedIds]).toEqual(['marker car', 'text 2', 'text min']);
  });

  it('shortens the route only once the marker has reached the new position', async () => {
    const emitPosition = await renderTracking();
    jest.useFakeTimers({ doNotFake: ['performance'] });

    await emitPosition(120, { lat: -34.9 });
    expect(getRouteStart()).toMatchObject({ lat: position.lat });

    await act(() => jest.advanceTimersByTimeAsync(MARKER_ANIMATION_MS));
    expect(getRouteStart()).toMatchObject({ lat: -34.9 });
  });

  it('shortens the route at once when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const emitPosition = await renderTracking();

    await emitPosition(120, { lat: -34.9 });

    expect(getRouteStart()).toMatchObject({ lat: -34.9 });
  });

  it("ignores an event that is older than the job's own position", async () => {
    const emitPosition = await renderTracking();

    await emitPosition(120, { receivedAtMs: 0 });

    expect(screen.getByLabelText('Arrives in 5 min')).toBeOnTheScreen();
  });

  it('shows the marker as stale, without an ETA, after 61 s with no position', async () => {
    const emitPosition = await renderTracking();
    jest.useFakeTimers({ doNotFake: ['performance'] });
    await emitPosition(120);

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(screen.getByLabelText('Last known position')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Arrives in/)).toBeNull();
  });

  it('restores a stale marker on the next position', async () => {
    const emitPosition = await renderTracking(61_000);
    await screen.findByLabelText('Last known position');

    await emitPosition(120);

    expect(screen.getByLabelText('Driver position')).toBeOnTheScreen();
  });
});
