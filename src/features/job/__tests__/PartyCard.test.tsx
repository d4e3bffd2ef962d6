import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../../test/buildJob';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { PartyCard } from '../components/PartyCard';

describe('PartyCard', () => {
  it("shows the driver's rating count beside the trip count", async () => {
    await renderWithProviders(<PartyCard job={buildJob()} />);

    expect(screen.getByText('4.9 (320)')).toBeOnTheScreen();
    expect(screen.getByText('1,204 trips')).toBeOnTheScreen();
  });
});
