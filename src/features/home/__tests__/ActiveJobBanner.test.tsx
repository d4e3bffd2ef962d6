import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../../test/buildJob';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ActiveJobBanner } from '../components/ActiveJobBanner';

describe('ActiveJobBanner', () => {
  it.each([
    ['Martín arrives in 5 min', 5000],
    ['Martín is on the way', 61_000],
  ])('shows "%s" for a position that is %d ms old', async (expectedTitle, ageMs) => {
    const job = buildJob({
      vehicle: { make: 'Toyota', model: 'Corolla', plate: 'SBA 4821', rideClass: 'economy' },
      driverPosition: { jobId: 'job-1', lat: -34.89, lng: -56.2, etaS: 300, ageMs },
    });

    await renderWithProviders(<ActiveJobBanner job={job} />);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
